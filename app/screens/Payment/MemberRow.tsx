import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberDetailOutput } from '@/api';
import { Avatar, Badge, IconCircle, ListRow, Notice } from '@/components';
import { useAppDispatch, useIsOnline } from '@/store';
import { memberAttached, memberDetached } from '@/store/cart';
import { joinCaption } from '@/utils/captions';
import { groupThousands } from '@/utils/fixedPoint';
import { formatDiscount } from '@/utils/money';

import { MemberPickerSheet } from '../Members/MemberPickerSheet';

export function MemberRow({ member, canChange }: { member: MemberDetailOutput | undefined; canChange: boolean }) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = canChange && isOnline ? () => setIsPicking(true) : undefined;

  return (
    <>
      {member && canChange && !isOnline && (
        <Notice
          tone="info"
          icon="account-off"
          message={t('payment.member.offline')}
          action={{ label: t('payment.member.continueWithout'), onPress: () => dispatch(memberDetached()) }}
        />
      )}
      {member ? (
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          badge={!!member.discountPct && <Badge label={formatDiscount(member.discountPct, i18n.language)} />}
          subtitle={joinCaption([
            member.maskedPhone,
            t('payment.member.points', { points: groupThousands(String(member.points)) }),
          ])}
          detail={openPicker && t('payment.member.change')}
          onPress={openPicker}
        />
      ) : (
        openPicker && (
          <ListRow
            leading={<IconCircle icon="account-plus" />}
            title={t('payment.member.select')}
            subtitle={t('payment.member.selectHint')}
            hasChevron
            onPress={openPicker}
          />
        )
      )}
      {isPicking && (
        <MemberPickerSheet
          onClose={() => setIsPicking(false)}
          onSelect={(selected) => {
            setIsPicking(false);
            dispatch(memberAttached(selected));
          }}
        />
      )}
    </>
  );
}
