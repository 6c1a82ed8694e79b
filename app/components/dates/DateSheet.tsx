import { useTranslation } from 'react-i18next';

import type { StoreDate } from '@/utils/dates';

import { MonthCalendar, type DateLimits } from './MonthCalendar';
import { Button } from '../controls/Button';
import { BottomSheet, type SheetVisibility } from '../overlays/BottomSheet';

interface DateSheetProps extends SheetVisibility, DateLimits {
  title: string;
  value?: StoreDate;
  onSelect: (date: StoreDate) => void;
  onClear?: () => void;
}

export function DateSheet({ value, onSelect, onClear, minDate, maxDate, ...sheetProps }: DateSheetProps) {
  const { t } = useTranslation();

  function selectDate(date: StoreDate) {
    sheetProps.onClose();
    onSelect(date);
  }

  function clearDate() {
    sheetProps.onClose();
    onClear?.();
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={onClear && value && <Button variant="secondary" label={t('common.clear')} onPress={clearDate} />}
    >
      <MonthCalendar
        selection={value ? { from: value, to: value } : undefined}
        minDate={minDate}
        maxDate={maxDate}
        onDayPress={selectDate}
      />
    </BottomSheet>
  );
}
