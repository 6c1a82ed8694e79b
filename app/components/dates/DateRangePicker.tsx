import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countDays, getStoreDate, type StoreDate } from '@/utils/dates';

import { formatDateRange, getPresetRange, matchesPreset, type DatePreset, type DateRange } from './dateRanges';
import { MonthCalendar } from './MonthCalendar';
import { Button } from '../controls/Button';
import { Pill, PillRow } from '../controls/Pill';
import { BottomSheet, type SheetVisibility } from '../overlays/BottomSheet';
import { Text } from '../primitives/Text';

const MAX_RANGE_DAYS = 366;
const ALL_PRESETS: readonly DatePreset[] = ['today', 'yesterday', 'last7Days', 'last30Days', 'thisMonth'];

interface DateRangeProps {
  /** Undefined means no date filter. */
  value: DateRange | undefined;
  onChange: (range: DateRange) => void;
  presets?: readonly DatePreset[];
}

function findPreset(range: DateRange | undefined, presets: readonly DatePreset[]): DatePreset | undefined {
  return range && presets.find((preset) => matchesPreset(range, preset, getStoreDate(Date.now())));
}

function PresetPills({ value, onChange, presets = ALL_PRESETS }: DateRangeProps) {
  const { t } = useTranslation();
  // Two presets can give the same range, such as "7 days" and "This month" on the 7th.
  const [pressedPreset, setPressedPreset] = useState<DatePreset>();
  const selectedPreset = findPreset(value, pressedPreset ? [pressedPreset, ...presets] : presets);
  return presets.map((preset) => (
    <Pill
      key={preset}
      label={t(`common.dates.${preset}`)}
      isSelected={preset === selectedPreset}
      onPress={() => {
        setPressedPreset(preset);
        onChange(getPresetRange(preset, getStoreDate(Date.now())));
      }}
    />
  ));
}

function DateRangeSheet({ value, onChange, presets, onClose }: DateRangeProps & Pick<SheetVisibility, 'onClose'>) {
  const { t } = useTranslation();
  const [range, setRange] = useState(value);
  const [firstDate, setFirstDate] = useState<StoreDate>();
  const isTooLong = range !== undefined && countDays(range.from, range.to) > MAX_RANGE_DAYS;
  const hint = firstDate ? t('common.dates.selectEnd') : t('common.dates.selectStart');

  function selectDay(date: StoreDate) {
    const otherDate = firstDate ?? date;
    setRange(date < otherDate ? { from: date, to: otherDate } : { from: otherDate, to: date });
    setFirstDate(firstDate ? undefined : date);
  }

  function submit(selectedRange: DateRange) {
    onClose();
    onChange(selectedRange);
  }

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('common.dates.selectRange')}
      footer={
        <Button label={t('common.confirm')} isDisabled={!range || isTooLong} onPress={() => range && submit(range)} />
      }
    >
      <PillRow>
        <PresetPills value={range} onChange={submit} presets={presets} />
      </PillRow>
      <MonthCalendar selection={range} maxDate={getStoreDate(Date.now())} onDayPress={selectDay} />
      <Text variant="small" color={isTooLong ? 'danger' : 'muted'} align="center">
        {isTooLong ? t('common.dates.rangeTooLong', { count: MAX_RANGE_DAYS }) : hint}
      </Text>
    </BottomSheet>
  );
}

/** A row of preset pills and Custom, which opens the calendar. */
export function DateRangePicker({ value, onChange, presets = ['today', 'last7Days', 'thisMonth'] }: DateRangeProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PillRow>
      <PresetPills value={value} onChange={onChange} presets={presets} />
      <Pill
        label={t('common.dates.custom')}
        isSelected={value && !findPreset(value, presets)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </PillRow>
  );
}

/** One dropdown pill that names the range, for a row of filters. */
export function DateRangePill(props: DateRangeProps) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const preset = findPreset(props.value, props.presets ?? ALL_PRESETS);
  const rangeLabel = props.value ? formatDateRange(props.value, i18n.language) : t('common.dates.allDates');
  return (
    <>
      <Pill
        label={preset ? t(`common.dates.${preset}`) : rangeLabel}
        isSelected={props.value !== undefined}
        hasDropdown
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
