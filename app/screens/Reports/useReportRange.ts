import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { getPresetRange, type DateRange } from '@/components';
import { getStoreDate } from '@/utils/dates';

/** The selected dates. A selection lasts for the day, so a phone that stays open overnight returns to today. */
export function useReportRange(): [DateRange, (range: DateRange) => void] {
  // Renders again, and so reads the date again, whenever the tab is opened.
  useIsFocused();
  const today = getStoreDate(Date.now());
  const [selection, setSelection] = useState<{ range: DateRange; selectedOn: string }>();
  const range = selection?.selectedOn === today ? selection.range : getPresetRange('today', today);
  return [range, (selectedRange) => setSelection({ range: selectedRange, selectedOn: getStoreDate(Date.now()) })];
}
