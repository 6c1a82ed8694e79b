import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PageHeader, Pill, useToast } from '@/components';
import { useAppSelector, useIsOnline, usePermission, useSession } from '@/store';
import { selectCartMember, selectHeldCarts } from '@/store/cart';

const NARROW_WIDTH = 380;

export type HeaderSheet = 'heldCarts' | 'amount' | 'member';

export const CheckoutHeader = memo(function CheckoutHeaderContent({
  onOpen,
}: {
  onOpen: (sheet: HeaderSheet) => void;
}) {
  const { t, i18n } = useTranslation();
  const { store } = useSession();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const canEditPrice = usePermission('editPrice');
  const memberName = useAppSelector((state) => selectCartMember(state)?.name);
  const heldCount = useAppSelector((state) => selectHeldCarts(state).length);
  const { width, fontScale } = useWindowDimensions();

  // The English title is twice as wide as the Chinese one and leaves room for one labelled pill fewer.
  const maxLabelCount = 3 - Number(i18n.language === 'en') - Number(width / fontScale < NARROW_WIDTH);
  const excessLabelCount = 1 + Number(canEditPrice) + Number(heldCount > 0) - maxLabelCount;
  const isMemberUnavailable = !isOnline && !memberName;

  return (
    <PageHeader title={t('checkout.title')} subtitle={store.name}>
      {heldCount > 0 && (
        <Pill
          icon="tray-full"
          label={excessLabelCount > 0 ? String(heldCount) : t('checkout.header.heldCarts', { count: heldCount })}
          aria-label={t('checkout.header.heldCarts', { count: heldCount })}
          onPress={() => onOpen('heldCarts')}
        />
      )}
      {canEditPrice && (
        <Pill
          icon="calculator"
          label={t('checkout.header.amount')}
          isIconOnly={excessLabelCount > 0}
          onPress={() => onOpen('amount')}
        />
      )}
      <Pill
        icon={memberName ? 'account-check' : 'account-outline'}
        label={memberName ?? t('checkout.header.member')}
        variant={memberName ? 'tinted' : 'plain'}
        isIconOnly={excessLabelCount > 1}
        onPress={() => (isMemberUnavailable ? showToast(t('checkout.member.offline'), 'info') : onOpen('member'))}
        style={[!!memberName && styles.memberName, isMemberUnavailable && styles.unavailable]}
      />
    </PageHeader>
  );
});

const styles = StyleSheet.create({
  memberName: { maxWidth: 104 },
  unavailable: { opacity: 0.45 },
});
