import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedList, type ShiftOutput } from '@/api';
import { Avatar, Badge, ListRow, MessageView, PagedList, Screen, StackHeader } from '@/components';
import { ShiftSheet } from '@/screens/Shift/ShiftSheet';
import { describeDifference } from '@/screens/Shift/shiftSummary';
import { formatTimestamp } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

export function ShiftHistoryScreen() {
  const { t, i18n } = useTranslation();
  const shifts = usePagedList(api.endpoints.listShifts, {});
  const [openedShift, setOpenedShift] = useState<ShiftOutput>();

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('reports.shift.historyTitle')} />}>
      <PagedList
        list={shifts}
        keyExtractor={(shift) => shift.id}
        renderItem={({ item: shift }) => (
          <ListRow
            leading={<Avatar name={shift.staffName} />}
            title={shift.staffName}
            subtitle={formatTimestamp(shift.endedAt, Date.now(), i18n.language)}
            value={formatMoney(shift.countedCashCents)}
            detail={<Badge {...describeDifference(shift.differenceCents, t)} />}
            onPress={() => setOpenedShift(shift)}
          />
        )}
        emptyView={
          <MessageView
            icon="swap-horizontal"
            title={t('reports.shift.emptyHistory')}
            message={t('reports.shift.emptyHistoryHint')}
          />
        }
      />
      {openedShift && <ShiftSheet shift={openedShift} onClose={() => setOpenedShift(undefined)} />}
    </Screen>
  );
}
