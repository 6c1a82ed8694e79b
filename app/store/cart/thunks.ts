import { api } from '@/api';

import { refreshCampaigns, refreshCatalog } from '../catalog';
import type { AppThunk } from '../types';
import { selectCartMember } from './selectors';
import { pricingTimeChanged } from './slice';

/** Reloads everything that the total depends on. Use it after the server has refused the cart's total or coupon. */
export function refreshCartPricing(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const memberId = selectCartMember(getState())?.id;
    await Promise.all([
      dispatch(refreshCatalog()),
      dispatch(refreshCampaigns()),
      memberId && dispatch(api.endpoints.getMember.initiate({ memberId }, { subscribe: false, forceRefetch: true })),
    ]);
    dispatch(pricingTimeChanged(Date.now()));
  };
}
