import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FeatureCard, Text } from '@/components';
import { spacing } from '@/config/theme';
import { formatPlanBenefit, formatPlanValidity, type PlanTerms } from '@/screens/Marketing/marketingText';

export function PlanPreview({ name, terms }: { name: string; terms: PlanTerms | null }) {
  const { t, i18n } = useTranslation();
  return (
    <FeatureCard style={styles.card}>
      <Text variant="large" style={styles.name}>
        {name}
      </Text>
      <Text variant="small">{t('marketing.plans.preview')}</Text>
      <Text variant="heading">{terms ? formatPlanBenefit(terms, t, i18n.language) : '–'}</Text>
      <Text variant="small">{terms ? formatPlanValidity(terms, t) : t('marketing.plans.incompletePreview')}</Text>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 }, name: { marginBottom: spacing.gap } });
