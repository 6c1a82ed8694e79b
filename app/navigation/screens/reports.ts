import { ReportsScreen } from '@/screens/Reports/ReportsScreen';
import { ShiftScreen } from '@/screens/Shift/ShiftScreen';
import { ShiftHistoryScreen } from '@/screens/ShiftHistory/ShiftHistoryScreen';

import type { StackScreenTable, TabScreenTable } from '../types';

export type ReportsStackParams = {
  Shift: undefined;
  ShiftHistory: undefined;
};

export type ReportsTabParams = {
  Reports: undefined;
};

export const reportsScreens: StackScreenTable<ReportsStackParams> = {
  Shift: { component: ShiftScreen },
  ShiftHistory: { component: ShiftHistoryScreen },
};

export const reportsTabs: TabScreenTable<ReportsTabParams> = { Reports: ReportsScreen };
