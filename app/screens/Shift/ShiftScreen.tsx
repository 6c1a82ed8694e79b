import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOpenShiftQuery, type ShiftOutput } from '@/api';
import { CardSkeleton, ListSkeleton, Notice, QueryView, Screen, StackHeader, TextButton, useToast } from '@/components';
import { useAppNavigation } from '@/navigation';
import { useSummaryPrinter } from '@/screens/Reports/useSummaryPrinter';
import { useAppSelector } from '@/store';
import { selectRejectedCount } from '@/store/orderQueue';

import { HandoverForm } from './HandoverForm';
import { ShiftSheet } from './ShiftSheet';
import { buildShiftSummary } from './shiftSummary';
import { ShiftTakings } from './ShiftTakings';

function ShiftSkeleton() {
  return (
    <>
      <CardSkeleton height={120} />
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function ShiftScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const printer = useSummaryPrinter();
  const query = useGetOpenShiftQuery(undefined, { refetchOnMountOrArgChange: true });
  const rejectedCount = useAppSelector(selectRejectedCount);
  const [finishedShift, setFinishedShift] = useState<ShiftOutput>();

  function showFinishedShift(shift: ShiftOutput) {
    setFinishedShift(shift);
    showToast(t('reports.shift.done'), 'success');
    if (printer.isPaired) {
      void printer.printSummary(buildShiftSummary(shift, t));
    }
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <StackHeader title={t('reports.shift.title')}>
          <TextButton label={t('reports.shift.history')} onPress={() => navigation.navigate('ShiftHistory')} />
        </StackHeader>
      }
    >
      {rejectedCount > 0 && (
        <Notice
          tone="danger"
          message={t('reports.shift.rejectedSales', { count: rejectedCount })}
          action={{ label: t('reports.shift.viewOrders'), onPress: () => navigation.navigate('Orders') }}
        />
      )}
      <QueryView query={query} skeleton={<ShiftSkeleton />}>
        {(shift) => (
          <>
            <ShiftTakings shift={shift} />
            {!finishedShift && <HandoverForm key={shift.startedAt} shift={shift} onHandedOver={showFinishedShift} />}
          </>
        )}
      </QueryView>
      {finishedShift && <ShiftSheet shift={finishedShift} onClose={navigation.goBack} />}
    </Screen>
  );
}
