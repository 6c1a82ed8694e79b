import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { radius, sizes, useTheme } from '@/config/theme';
import { formatDate, getStartOfMonth, getStoreDate, type StoreDate } from '@/utils/dates';

import type { DateRange } from './dateRanges';
import { IconButton } from '../controls/Button';
import { Row } from '../layout/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface DateLimits {
  minDate?: StoreDate;
  maxDate?: StoreDate;
}

interface MonthCalendarProps extends DateLimits {
  selection?: DateRange;
  onDayPress: (date: StoreDate) => void;
}

// The library's own header takes its texts from a global locale and has no year navigation, which birthdays need.
function MonthHeader({ month, onChange }: { month: StoreDate; onChange: (month: StoreDate) => void }) {
  const { t } = useTranslation();
  const moveBy = (monthCount: number) => () => onChange(dayjs(month).add(monthCount, 'month').format('YYYY-MM-DD'));
  return (
    <View>
      <Row gap={0}>
        <IconButton icon="chevron-double-left" label={t('common.dates.previousYear')} onPress={moveBy(-12)} />
        <IconButton icon="chevron-left" label={t('common.dates.previousMonth')} onPress={moveBy(-1)} />
        <Text variant="large" align="center" style={styles.fill}>
          {dayjs(month).format(t('common.dates.monthFormat'))}
        </Text>
        <IconButton icon="chevron-right" label={t('common.dates.nextMonth')} onPress={moveBy(1)} />
        <IconButton icon="chevron-double-right" label={t('common.dates.nextYear')} onPress={moveBy(12)} />
      </Row>
      <Row aria-hidden gap={0}>
        {t('common.dates.weekdays')
          .split(' ')
          .map((weekday) => (
            <Text key={weekday} variant="caption" color="muted" align="center" style={styles.fill}>
              {weekday}
            </Text>
          ))}
      </Row>
    </View>
  );
}

function EmptyHeader() {
  return null;
}

function Day({
  date,
  selection,
  minDate = date,
  maxDate = date,
  onDayPress,
}: MonthCalendarProps & { date: StoreDate }) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const isEndpoint = date === selection?.from || date === selection?.to;
  const isSelected = selection !== undefined && date >= selection.from && date <= selection.to;
  const isToday = date === getStoreDate(Date.now());
  const textColor = isSelected || isToday ? 'primaryText' : 'text';
  return (
    <Touchable
      aria-label={formatDate(date, i18n.language)}
      aria-selected={isSelected}
      isDisabled={date < minDate || date > maxDate}
      onPress={() => onDayPress(date)}
      style={[styles.day, isSelected && { backgroundColor: isEndpoint ? colors.primary : colors.primaryTint }]}
    >
      <Text weight={isEndpoint || isToday ? 'bold' : 'regular'} color={isEndpoint ? 'onPrimary' : textColor}>
        {dayjs(date).date()}
      </Text>
    </Touchable>
  );
}

export function MonthCalendar(props: MonthCalendarProps) {
  const [month, setMonth] = useState(() => getStartOfMonth(props.selection?.to ?? getStoreDate(Date.now())));
  return (
    <View style={styles.calendar}>
      <MonthHeader month={month} onChange={setMonth} />
      <Calendar
        initialDate={month}
        firstDay={1}
        hideExtraDays
        customHeader={EmptyHeader}
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 1 }}
        style={styles.days}
        dayComponent={({ date }) => date && <Day date={date.dateString} {...props} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Room for six weeks, so that the buttons stay in position from month to month.
  calendar: { minHeight: 340 },
  days: { paddingLeft: 0, paddingRight: 0 },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
