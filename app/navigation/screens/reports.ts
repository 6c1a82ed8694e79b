import { ReportsScreen } from '@/screens/Reports';
import { ShiftScreen } from '@/screens/Shift';
import { ShiftHistoryScreen } from '@/screens/ShiftHistory';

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
