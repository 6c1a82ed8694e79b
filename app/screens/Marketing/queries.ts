import { MAX_PAGE_SIZE, useListCampaignsQuery, useListCardPlansQuery, useListCouponsQuery } from '@/api';

// A store has a handful of plans and current promotions, so one page holds them.
export function useCardPlans() {
  return useListCardPlansQuery({ limit: MAX_PAGE_SIZE });
}

export function useCurrentCoupons() {
  return useListCouponsQuery({ current: true, limit: MAX_PAGE_SIZE });
}

export function useCurrentCampaigns() {
  return useListCampaignsQuery({ current: true, limit: MAX_PAGE_SIZE });
}
