import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeatureCard, Icon, Text } from '@/components';
import { spacing } from '@/config/theme';
import { useIsOnline } from '@/store';

import { usePaymentAccounts } from './usePaymentAccounts';

export function ScanToPayCard({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { readyMethods, explainSetup } = usePaymentAccounts();
  const needsSetup = readyMethods?.length === 0;
  const methodNames = readyMethods?.map((method) => t(`common.methods.${method}`)).join(' · ');
  const hint = needsSetup ? t('payment.scan.needsSetup') : methodNames ?? t('payment.scan.hint');

  return (
    <FeatureCard
      isDisabled={isDisabled || !isOnline}
      onPress={needsSetup ? () => explainSetup(t('payment.scan.action')) : onPress}
      style={styles.card}
    >
      <Icon name="line-scan" size={40} />
      <View style={styles.text}>
        <Text variant="heading">{t('payment.scan.action')}</Text>
        <Text variant="small">{isOnline ? hint : t('common.needsConnection')}</Text>
      </View>
      <Icon name="chevron-right" />
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 94, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
