import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemberOutput } from '@/api';
import { AmountDisplay, FeatureCard, IconButton, Row, Text } from '@/components';
import { spacing } from '@/config/theme';
import { formatMemberCode, formatMemberName } from '@/screens/Members/memberText';
import { joinCaption } from '@/utils/captions';
import { groupThousands } from '@/utils/fixedPoint';
import { formatMoney } from '@/utils/money';

export function BalanceCard({ member, onCodePress }: { member: MemberOutput; onCodePress?: () => void }) {
  const { t } = useTranslation();
  const totals = [
    t('members.detail.bonusPart', { amount: formatMoney(member.bonusCents) }),
    t('members.detail.points', { points: groupThousands(member.points) }),
    t('members.detail.debt', { amount: formatMoney(member.debtCents) }),
  ];
  return (
    <FeatureCard>
      <Row style={styles.header}>
        <View style={styles.identity}>
          <Text variant="large">{formatMemberName(member.name, t)}</Text>
          <Text variant="small">{joinCaption([member.maskedPhone, `No. ${formatMemberCode(member.code)}`])}</Text>
        </View>
        {onCodePress && <IconButton icon="qrcode" label={t('members.detail.code')} onPress={onCodePress} />}
      </Row>
      <Text variant="small">{t('members.detail.balance')}</Text>
      <AmountDisplay cents={member.balanceCents} size={38} />
      <View style={styles.totals}>
        {totals.map((total) => (
          <Text key={total} variant="small">
            {total}
          </Text>
        ))}
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', marginBottom: spacing.page, marginRight: -spacing.gap },
  identity: { flex: 1, gap: 2 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.page, rowGap: 2, marginTop: spacing.gap },
});
