import { useTranslation } from 'react-i18next';

import type { ShiftOutput } from '@/api';
import { BottomSheet, Button, Text } from '@/components';
import { SummarySections } from '@/screens/Reports/SummarySections';
import { useSummaryPrinter } from '@/screens/Reports/useSummaryPrinter';

import { buildShiftSummary } from './shiftSummary';

export function ShiftSheet({ shift, onClose }: { shift: ShiftOutput; onClose: () => void }) {
  const { t } = useTranslation();
  const { printSummary } = useSummaryPrinter();
  const summary = buildShiftSummary(shift, t);
  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={summary.title}
      footer={
        <Button variant="secondary" icon="printer" label={t('common.print')} onPress={() => printSummary(summary)} />
      }
    >
      <Text variant="small" color="muted">
        {summary.subtitle}
      </Text>
      <SummarySections sections={summary.sections} />
    </BottomSheet>
  );
}
