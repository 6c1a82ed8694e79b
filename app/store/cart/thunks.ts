import { api } from '@/api';

import { refreshCampaigns, refreshCatalog } from '../catalog';
import { selectIsOnline } from '../network/slice';
import type { AppThunk } from '../types';
import { selectCartMember } from './selectors';
import { memberAttached, pricingTimeChanged } from './slice';
import type { CartMember } from './types';

const MEMBER_CODE_PATTERN = /^\d{8}$/;
const UNCACHED = { subscribe: false, forceRefetch: true };

/** Reloads everything that the total depends on. Use it after the server has refused the cart's total or coupon. */
export function refreshCartPricing(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const memberId = selectCartMember(getState())?.id;
    await Promise.all([
      dispatch(refreshCatalog()),
      dispatch(refreshCampaigns()),
      memberId && dispatch(api.endpoints.getMember.initiate({ memberId }, UNCACHED)),
    ]);
    dispatch(pricingTimeChanged(Date.now()));
  };
}

/** Attaches the member who has this member code. Resolves to null if there is none or the server cannot be asked. */
export function attachMemberByCode(code: string): AppThunk<Promise<CartMember | null>> {
  return async (dispatch, getState) => {
    if (!MEMBER_CODE_PATTERN.test(code) || !selectIsOnline(getState())) {
      return null;
    }
    const { data: page } = await dispatch(api.endpoints.listMembers.initiate({ search: code }, UNCACHED));
    const memberId = page?.items.find((item) => item.code === code)?.id;
    const member = memberId && (await dispatch(api.endpoints.getMember.initiate({ memberId }, UNCACHED))).data;
    return member ? dispatch(memberAttached(member)).payload : null;
  };
}
