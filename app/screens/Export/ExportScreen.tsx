import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  type DateRange,
  DateRangePill,
  ErrorNotice,
  Icon,
  type IconName,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
  StackHeader,
  TextButton,
} from '@/components';
import { useTheme } from '@/config/theme';
import { useIsOnline } from '@/store';

import { type ExportKind, useExport } from './useExport';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { activeKind, error, shareExport } = useExport();
  const [range, setRange] = useState<DateRange>();

  function renderRow(kind: ExportKind, icon: IconName, period?: DateRange): ReactElement {
    const hint = t(kind === activeKind ? 'imports.export.preparing' : `imports.export.${kind}.hint`);
    return (
      <ListRow
        icon={icon}
        title={t(`imports.export.${kind}.title`)}
        subtitle={isOnline ? hint : t('common.needsConnection')}
        trailing={
          kind === activeKind ? (
            <ActivityIndicator color={colors.muted} />
          ) : (
            <Icon name="export-variant" color="muted" />
          )
        }
        isDisabled={!isOnline || activeKind !== undefined}
        onPress={() => shareExport(kind, period)}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('imports.export.title')} />}>
      <ErrorNotice error={error} />
      <SectionHeader title={t('imports.export.current')} detail={t('imports.export.format')} />
      <ListGroup>
        {renderRow('products', 'package-variant-closed')}
        {renderRow('members', 'account-group-outline')}
      </ListGroup>
      <SectionHeader title={t('imports.export.history')}>
        {range && <TextButton label={t('common.clear')} onPress={() => setRange(undefined)} />}
        <DateRangePill value={range} onChange={setRange} />
      </SectionHeader>
      <ListGroup>
        {renderRow('orders', 'receipt-text-outline', range)}
        {renderRow('ledger', 'wallet-outline', range)}
      </ListGroup>
      <Notice tone="info" icon="shield-account-outline" message={t('imports.export.privacy')} />
    </Screen>
  );
}
