import { useTranslation } from 'react-i18next';

import { useGetReportQuery, type ReportOutput } from '@/api';
import {
  DateRangePicker,
  formatDateRange,
  Grid,
  Notice,
  PageHeader,
  Pill,
  QueryView,
  Screen,
  Skeleton,
  useToast,
} from '@/components';
import { useServices } from '@/context';
import { useAppSelector, useSession } from '@/store';
import { selectQueuedOrders } from '@/store/orderQueue';

import { ReportContent } from './ReportContent';
import { buildAllSections } from './reportSections';
import { formatSummaryText, type Summary } from './summaryText';
import { useReportRange } from './useReportRange';
import { useSummaryPrinter } from './useSummaryPrinter';

export function ReportsScreen() {
  const { t, i18n } = useTranslation();
  const [range, setRange] = useReportRange();
  const query = useGetReportQuery(range);
  const queuedCount = useAppSelector(selectQueuedOrders).length;
  const rangeLabel = formatDateRange(range, i18n.language);

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <>
          <PageHeader title={t('reports.title')} subtitle={rangeLabel}>
            {query.currentData && <ExportActions report={query.currentData} rangeLabel={rangeLabel} />}
          </PageHeader>
          <DateRangePicker value={range} onChange={setRange} />
        </>
      }
    >
      {queuedCount > 0 && <Notice tone="warning" message={t('reports.queuedNotice', { count: queuedCount })} />}
      <QueryView query={query} skeleton={<ReportSkeleton />}>
        {(report) => <ReportContent report={report} range={range} />}
      </QueryView>
    </Screen>
  );
}

function ExportActions({ report, rangeLabel }: { report: ReportOutput; rangeLabel: string }) {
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

function ReportSkeleton() {
  return (
    <>
      <Skeleton height={230} />
      <Grid columnCount={3}>
        <Skeleton height={68} />
        <Skeleton height={68} />
        <Skeleton height={68} />
      </Grid>
      <Skeleton height={180} />
    </>
  );
}
