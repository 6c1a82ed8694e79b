import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeatureCard, Icon, Text } from '@/components';
import { spacing } from '@/config/theme';

export function ScanCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <FeatureCard onPress={onPress} style={styles.card}>
      <Icon name="barcode-scan" size={30} />
      <View style={styles.text}>
        <Text variant="large">{t('checkout.scanFirst.title')}</Text>
        <Text variant="small">{t('checkout.scanFirst.message')}</Text>
      </View>
      <Icon name="chevron-right" />
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
