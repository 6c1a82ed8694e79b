import { useTranslation } from 'react-i18next';

import type { OpenShiftOutput } from '@/api';
import { AmountDisplay, FeatureCard, ListGroup, ListRow, PaymentMethodIcon, SectionHeader, Text } from '@/components';
import { useSession } from '@/store';
import { formatTimestamp } from '@/utils/dates';

import { buildTakingsRow } from './shiftSummary';

export function ShiftTakings({ shift }: { shift: OpenShiftOutput }) {
  const { t, i18n } = useTranslation();
  const { staff } = useSession();
  return (
    <>
      <FeatureCard>
        <Text variant="small">{t('reports.shift.netCash')}</Text>
        <AmountDisplay cents={shift.netCashCents} size={36} />
        <Text variant="small">
          {t('reports.shift.since', {
            name: staff.name,
            time: formatTimestamp(shift.startedAt, Date.now(), i18n.language),
          })}
        </Text>
      </FeatureCard>
      <SectionHeader title={t('reports.shift.takings')} />
      <ListGroup>
        {shift.takings.length === 0 && <ListRow icon="cash-register" title={t('reports.shift.noTakings')} />}
        {shift.takings.map((takings) => {
          const { label, value, detail } = buildTakingsRow(takings, t);
          const icon = <PaymentMethodIcon method={takings.method} />;
          return <ListRow key={takings.method} leading={icon} title={label} subtitle={detail} value={value} />;
        })}
      </ListGroup>
    </>
  );
}
