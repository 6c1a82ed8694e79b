import { useListCampaignsQuery, useListCardPlansQuery, useListCouponsQuery } from '@/api';

/** The API's largest page. A store has a handful of plans and current promotions, so one page holds them. */
const limit = 200;

export function useCardPlans() {
  return useListCardPlansQuery({ limit });
}

export function useCurrentCoupons() {
  return useListCouponsQuery({ current: true, limit });
}

export function useCurrentCampaigns() {
  return useListCampaignsQuery({ current: true, limit });
}
