import { api, usePagedList } from '@/api';
import type { StackScreenProps } from '@/navigation';
import { MarketingListScreen } from '@/screens/Marketing/MarketingListScreen';

import { CouponUsageTicket } from './CouponUsageTicket';

export function CouponsScreen({ navigation }: StackScreenProps<'Coupons'>) {
  return (
    <MarketingListScreen
      section="coupons"
      icon="ticket-percent"
      list={usePagedList(api.endpoints.listCoupons, {})}
      renderItem={(coupon) => <CouponUsageTicket coupon={coupon} opensDetail />}
      onCreate={() => navigation.navigate('CouponCreate')}
    />
  );
}
