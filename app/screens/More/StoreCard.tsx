import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeatureCard, Icon, Text } from '@/components';
import { spacing } from '@/config/theme';
import { useSession } from '@/store';
import { maskPhone } from '@/utils/text';

export function StoreCard(): ReactElement {
  const { t } = useTranslation();
  const { staff, store } = useSession();
  const edition =
    store.edition === 'industry'
      ? t('account.more.industryEdition', { industry: t(`account.industries.${store.industry}.name`) })
      : t('account.editions.standard');
  return (
    <FeatureCard style={styles.card}>
      <Icon name="store" size={34} />
      <View style={styles.text}>
        <Text variant="large">{store.name}</Text>
        <Text variant="small">{`${edition} · ${staff.name} ${maskPhone(staff.phone)}`}</Text>
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
