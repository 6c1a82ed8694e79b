import { useTranslation } from 'react-i18next';

import { type ReportOutput } from '@/api';
import { Pill, useToast } from '@/components';
import { useServices } from '@/context';
import { useSession } from '@/store';

import { buildAllSections } from './reportSections';
import { formatSummaryText, type Summary } from './summaryText';
import { useSummaryPrinter } from './useSummaryPrinter';

/** Prints or shares the report. */
export function ExportActions({ report, rangeLabel }: { report: ReportOutput; rangeLabel: string }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { sharing } = useServices();
  const { printSummary } = useSummaryPrinter();
  const showToast = useToast();
  const summary: Summary = {
    title: t('reports.summaryTitle'),
    subtitle: rangeLabel,
    sections: buildAllSections(report, t),
  };

  function shareSummary() {
    sharing
      .shareText(formatSummaryText(store.name, summary), summary.title)
      .catch(() => showToast(t('reports.shareFailed'), 'danger'));
  }

  return (
    <>
      <Pill isIconOnly icon="printer" label={t('common.print')} onPress={() => printSummary(summary)} />
      <Pill isIconOnly icon="share-variant" label={t('common.share')} onPress={shareSummary} />
    </>
  );
}
