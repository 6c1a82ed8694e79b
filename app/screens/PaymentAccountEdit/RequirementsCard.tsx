import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text } from '@/components';
import { spacing } from '@/config/theme';

import type { AccountMethod } from './useAccountForm';

const STEP_NUMBERS = [1, 2, 3] as const;

export function RequirementsCard({ method }: { method: AccountMethod }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text role="heading" weight="bold">
        {t('orders.accounts.requirements')}
      </Text>
      {STEP_NUMBERS.map((stepNumber) => (
        <Row key={stepNumber} style={styles.step}>
          <Icon name={`numeric-${stepNumber}-circle`} size={20} color="primaryText" />
          <Text selectable variant="small" style={styles.stepText}>
            {t(`orders.accounts.${method}.step${stepNumber}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  step: { alignItems: 'flex-start' },
  stepText: { flex: 1 },
});
