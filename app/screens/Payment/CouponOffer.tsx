import { useState } from 'react';

import { useAppSelector } from '@/store';
import { selectCouponOptions } from '@/store/cart';

import { CouponRow, CouponSheet } from '../Checkout/cart/CouponSheet';

/** Offers the member's usable coupons, which a clerk who never opened the cart has not seen. */
export function CouponOffer() {
  const hasUsableCoupon = useAppSelector((state) => selectCouponOptions(state).some(({ problem }) => !problem));
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      {hasUsableCoupon && <CouponRow onPress={() => setIsPicking(true)} />}
      {isPicking && <CouponSheet onClose={() => setIsPicking(false)} />}
    </>
  );
}
