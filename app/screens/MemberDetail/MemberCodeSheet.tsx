import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Card, DetailRow, Text } from '@/components';
import { spacing } from '@/config/theme';
import { formatMemberCode } from '@/screens/Members/memberText';
import { formatDate, getStoreDate } from '@/utils/dates';

import { QrCode } from './QrCode';
import type { MemberSheetProps } from './types';

export function MemberCodeSheet({ member, onClose }: MemberSheetProps) {
  const { t, i18n } = useTranslation();
  const details = [
    [t('members.form.birthday'), member.birthday && formatDate(member.birthday, i18n.language)],
    [t('members.form.licencePlate'), member.licencePlate],
    [t('members.form.cardNumber'), member.cardNumber],
    [t('members.detail.createdOn'), formatDate(getStoreDate(member.createdAt), i18n.language)],
  ] as const;
  return (
    <BottomSheet isVisible title={member.name} onClose={onClose}>
      <View style={styles.code}>
        <QrCode value={member.code} size={232} label={t('members.detail.code')} />
        <Text variant="heading">{formatMemberCode(member.code)}</Text>
        <Text variant="small" color="muted" align="center">
          {t('members.detail.codeHint')}
        </Text>
      </View>
      <Card>{details.map(([label, value]) => !!value && <DetailRow key={label} label={label} value={value} />)}</Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.gap } });
