import { useTranslation } from 'react-i18next';

import { useGetReportQuery } from '@/api';
import {
  CardSkeleton,
  DateRangePicker,
  formatDateRange,
  Grid,
  Notice,
  PageHeader,
  QueryView,
  Screen,
} from '@/components';
import { useAppSelector } from '@/store';
import { selectQueuedOrders } from '@/store/orderQueue';

import { ExportActions } from './ExportActions';
import { ReportContent } from './ReportContent';
import { useReportRange } from './useReportRange';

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

function ReportSkeleton() {
  return (
    <>
      <CardSkeleton height={230} />
      <Grid columnCount={3}>
        <CardSkeleton height={68} />
        <CardSkeleton height={68} />
        <CardSkeleton height={68} />
      </Grid>
      <CardSkeleton height={180} />
    </>
  );
}
