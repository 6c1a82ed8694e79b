import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, IconButton, ListRow, Notice, Row, useConfirm } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import {
  type Cart,
  cartResumed,
  heldCartDeleted,
  selectHasCartLines,
  selectHeldCarts,
  selectHeldSubtotalCents,
} from '@/store/cart';
import { joinCaption } from '@/utils/captions';
import { formatMonthDay, formatTime, getStoreDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

const LISTED_NAME_COUNT = 3;

function HeldCartRow({ cart, onResume, onDelete }: { cart: Cart; onResume: () => void; onDelete: () => void }) {
  const { t, i18n } = useTranslation();
  const subtotalCents = useAppSelector((state) => selectHeldSubtotalCents(state, cart));
  const heldAt = cart.heldAt ?? 0;
  const heldDate = getStoreDate(heldAt);
  const day = heldDate === getStoreDate(Date.now()) ? '' : `${formatMonthDay(heldDate, i18n.language)} `;
  const timeLabel = t('checkout.held.label', { time: day + formatTime(heldAt) });
  const orderLabel = cart.tableNo ? t('checkout.orderLabel.table', { tableNo: cart.tableNo }) : cart.licencePlate;
  const label = orderLabel || timeLabel;
  const names = cart.lines.slice(0, LISTED_NAME_COUNT).map(({ name }) => name);

  return (
    <Row gap={0}>
      <ListRow
        title={label}
        subtitle={joinCaption([orderLabel && timeLabel, cart.member?.name, ...names])}
        subtitleLineLimit={2}
        value={formatMoney(subtotalCents)}
        detail={t('common.itemCount', { count: cart.lines.length })}
        onPress={onResume}
        style={styles.row}
      />
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('checkout.held.delete', { label })}
        onPress={onDelete}
      />
    </Row>
  );
}

export function HeldCartsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const heldCarts = useAppSelector(selectHeldCarts);
  const hasCartLines = useAppSelector(selectHasCartLines);

  function resumeCart(cartId: number) {
    dispatch(cartResumed({ cartId, now: Date.now() }));
    onClose();
  }

  async function deleteCart(cartId: number) {
    if (
      await confirm({ title: t('checkout.held.deleteTitle'), confirmLabel: t('common.delete'), isDestructive: true })
    ) {
      dispatch(heldCartDeleted(cartId));
      if (heldCarts.length === 1) {
        onClose();
      }
    }
  }

  return (
    <BottomSheet isVisible title={t('checkout.held.title')} onClose={onClose}>
      {hasCartLines && <Notice tone="info" icon="information" message={t('checkout.held.exchangeHint')} />}
      {heldCarts.map((cart) => (
        <HeldCartRow
          key={cart.id}
          cart={cart}
          onResume={() => resumeCart(cart.id)}
          onDelete={() => deleteCart(cart.id)}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
