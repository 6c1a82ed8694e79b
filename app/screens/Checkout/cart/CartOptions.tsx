import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useAppSelector, usePermission } from '@/store';
import { selectCart, selectCartPricing, selectCouponOptions } from '@/store/cart';
import { useEdition } from '@/store/edition';
import { formatMoney } from '@/utils/money';

import { listUnsentLines, useKitchenTicket } from '../useKitchenTicket';
import { CouponRow, CouponSheet } from './CouponSheet';
import { MemberRow, MemberSheet } from './MemberSheet';
import { OrderLabelRow, OrderLabelSheet } from './OrderLabel';
import { ReductionSheet } from './ReductionSheet';

function KitchenRow() {
  const { t } = useTranslation();
  const cart = useAppSelector(selectCart);
  const { isAvailable, printAllLines, printUnsentLines } = useKitchenTicket();
  const [isPrinting, setIsPrinting] = useState(false);
  const unsentCount = listUnsentLines(cart).length;
  const progress =
    unsentCount > 0 ? t('checkout.kitchen.unsentCount', { count: unsentCount }) : t('checkout.kitchen.allSent');

  async function printTicket() {
    setIsPrinting(true);
    await (unsentCount > 0 ? printUnsentLines(cart) : printAllLines(cart));
    setIsPrinting(false);
  }

  return (
    <ListRow
      icon="chef-hat"
      title={t(unsentCount > 0 ? 'checkout.kitchen.send' : 'checkout.kitchen.sendAgain')}
      subtitle={isAvailable ? progress : t('checkout.kitchen.noPrinter')}
      isDisabled={!isAvailable || isPrinting}
      onPress={printTicket}
    />
  );
}

/** What applies to the whole cart: table or plate, kitchen ticket, member, coupon and reduction. */
export function CartOptions() {
  const { t } = useTranslation();
  const { hasTables, hasLicencePlates } = useEdition();
  const canEditPrice = usePermission('editPrice');
  const hasCoupons = useAppSelector(selectCouponOptions).length > 0;
  const { manualReductionCents } = useAppSelector(selectCartPricing);
  const [sheet, setSheet] = useState<'orderLabel' | 'member' | 'coupon' | 'reduction' | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <>
      <ListGroup>
        {(hasTables || hasLicencePlates) && <OrderLabelRow isInCart onPress={() => setSheet('orderLabel')} />}
        {hasTables && <KitchenRow />}
        <MemberRow onPress={() => setSheet('member')} />
        {hasCoupons && <CouponRow onPress={() => setSheet('coupon')} />}
        {canEditPrice && (
          <ListRow
            icon="content-cut"
            title={t('checkout.reduction.title')}
            subtitle={manualReductionCents > 0 ? formatMoney(-manualReductionCents) : undefined}
            hasChevron
            onPress={() => setSheet('reduction')}
          />
        )}
      </ListGroup>
      {sheet === 'orderLabel' && <OrderLabelSheet onClose={closeSheet} />}
      {sheet === 'member' && <MemberSheet onClose={closeSheet} />}
      {sheet === 'coupon' && <CouponSheet onClose={closeSheet} />}
      {sheet === 'reduction' && <ReductionSheet onClose={closeSheet} />}
    </>
  );
}
