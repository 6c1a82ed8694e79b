import { useListCampaignsQuery, useListCardPlansQuery, useListCouponsQuery } from '@/api';

/** The API's largest page. A store has a handful of plans and current promotions, so one page holds them. */
export const MAX_PAGE_SIZE = 200;

export function useCardPlans() {
  return useListCardPlansQuery({ limit: MAX_PAGE_SIZE });
}

export function useCurrentCoupons() {
  return useListCouponsQuery({ current: true, limit: MAX_PAGE_SIZE });
}

export function useCurrentCampaigns() {
  return useListCampaignsQuery({ current: true, limit: MAX_PAGE_SIZE });
}
