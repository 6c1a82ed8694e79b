import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components';
import { formatDate, formatMonthDay, getStoreDate, type StoreDate } from '@/utils/dates';
import { sumIntegers } from '@/utils/fixedPoint';
import { formatMoney } from '@/utils/money';

import type { ListEntry } from './listEntries';
import { OrderRow } from './OrderRow';

export function ListEntryView({ entry }: { entry: ListEntry }) {
  const { t, i18n } = useTranslation();

  function formatDay(date: StoreDate): string {
    const isThisYear = date.slice(0, 4) === getStoreDate(Date.now()).slice(0, 4);
    const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
    return t('orders.dayTitle', {
      date: (isThisYear ? formatMonthDay : formatDate)(date, i18n.language),
      weekday: t('common.dates.weekdays').split(' ')[daysSinceMonday],
    });
  }

  function renderHeader(title: string, count: number, totalCents: number) {
    return <SectionHeader title={title} detail={t('orders.daySummary', { count, total: formatMoney(totalCents) })} />;
  }

  switch (entry.type) {
    case 'queueHeader': {
      const totalCents = sumIntegers(entry.orders.map((order) => order.totalCents));
      return renderHeader(t('orders.queue.title'), entry.orders.length, totalCents);
    }
    case 'dayHeader':
      return renderHeader(formatDay(entry.day.date), entry.day.orderCount, entry.day.totalCents);
    case 'order':
      return <OrderRow order={entry.order} queued={entry.queued} />;
  }
}
