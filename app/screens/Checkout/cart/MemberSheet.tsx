import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, BottomSheet, ListGroup, ListRow, SwitchRow } from '@/components';
import { TopUpSheet } from '@/screens/MemberDetail/TopUpSheet';
import { MemberPickerSheet } from '@/screens/Members/MemberPickerSheet';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/store';
import { cartEdited, memberAttached, memberDetached, selectCart, selectMemberDiscountPct } from '@/store/cart';
import { groupThousands } from '@/utils/fixedPoint';
import { formatDiscount, formatMoney } from '@/utils/money';

/** The attached member, or the prompt to attach one. */
export function MemberRow({ onPress }: { onPress?: () => void }) {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const { member, applyMemberDiscount } = useAppSelector(selectCart);
  const discountPct = useAppSelector(selectMemberDiscountPct);

  if (!member) {
    return (
      <ListRow
        icon="account-plus"
        title={t('checkout.member.add')}
        subtitle={t(isOnline ? 'checkout.member.addHint' : 'common.needsConnection')}
        hasChevron
        isDisabled={!isOnline}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      icon="account-check"
      title={member.name}
      badge={applyMemberDiscount && discountPct > 0 && <Badge label={formatDiscount(discountPct, i18n.language)} />}
      subtitle={t('checkout.member.summary', {
        balance: formatMoney(member.balanceCents),
        points: groupThousands(member.points),
      })}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

/** The member picker, or the options for the member who is already attached. */
export function MemberSheet({ onClose }: { onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { member, applyMemberDiscount, licencePlate } = useAppSelector(selectCart);
  const discountPct = useAppSelector(selectMemberDiscountPct);
  const [step, setStep] = useState<'picker' | 'options' | 'topUp'>(member ? 'options' : 'picker');
  const onlineRowProps = { isDisabled: !isOnline, subtitle: isOnline ? undefined : t('common.needsConnection') };

  function detachMember() {
    onClose();
    dispatch(memberDetached());
  }

  if (step === 'picker' || !member) {
    return (
      <MemberPickerSheet
        initialSearch={member ? '' : licencePlate}
        onClose={onClose}
        onSelect={(selected) => {
          dispatch(memberAttached(selected));
          onClose();
        }}
      />
    );
  }
  if (step === 'topUp') {
    return <TopUpSheet member={member} onClose={onClose} />;
  }
  return (
    <BottomSheet isVisible title={t('checkout.member.title')} onClose={onClose}>
      <ListGroup>
        <MemberRow />
        {discountPct > 0 && (
          <SwitchRow
            icon="sale"
            label={t('checkout.member.applyDiscount', { discount: formatDiscount(discountPct, i18n.language) })}
            value={applyMemberDiscount}
            onChange={(value) => dispatch(cartEdited({ applyMemberDiscount: value }))}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="wallet-plus"
          title={t('checkout.member.topUp')}
          onPress={() => setStep('topUp')}
          {...onlineRowProps}
        />
        <ListRow
          icon="account-switch"
          title={t('checkout.member.change')}
          onPress={() => setStep('picker')}
          {...onlineRowProps}
        />
        <ListRow icon="account-remove" title={t('checkout.member.remove')} isDestructive onPress={detachMember} />
      </ListGroup>
    </BottomSheet>
  );
}
