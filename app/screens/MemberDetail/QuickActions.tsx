import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Grid, Icon, Text } from '@/components';
import { spacing } from '@/config/theme';
import { useIsOnline, usePermission } from '@/store';

import type { MemberActionsProps } from './types';

const ACTIONS = [
  { name: 'topUp', icon: 'wallet-plus' },
  { name: 'sellCard', icon: 'card-plus' },
  { name: 'settleDebt', icon: 'cash-refund' },
  { name: 'adjustPoints', icon: 'star-circle' },
] as const;

export function QuickActions({ member, onOpenSheet }: MemberActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canAdjustPoints = usePermission('adjustPoints');
  const actions = ACTIONS.filter(({ name }) => name !== 'adjustPoints' || canAdjustPoints);
  return (
    <Grid columnCount={actions.length}>
      {actions.map(({ name, icon }) => (
        <Card
          key={name}
          aria-label={t(`members.actions.${name}`)}
          isDisabled={!isOnline || (name === 'settleDebt' && member.debtCents === 0)}
          onPress={() => onOpenSheet(name)}
          style={styles.action}
        >
          <Icon name={icon} size={26} color="primaryText" />
          <Text variant="small" weight="bold" align="center">
            {t(`members.actions.${name}`)}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 },
});
