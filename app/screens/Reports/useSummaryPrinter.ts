import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { usePrinter } from '@/hardware';

import type { Summary } from './summaryText';

/** Prints a report or a handover, and tells the user the result. */
export function useSummaryPrinter() {
  const { t } = useTranslation();
  const printer = usePrinter();
  const showToast = useToast();

  async function printSummary(summary: Summary) {
    const result = await printer.printSummary(summary);
    if (result.status === 'failed') {
      showToast(result.message, 'danger');
    } else if (result.status === 'unpaired') {
      showToast(t('reports.noPrinter'), 'info');
    } else {
      showToast(t('reports.printed'), 'success');
    }
  }

  return { isPaired: printer.isPaired, printSummary };
}
