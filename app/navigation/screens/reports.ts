import type { StackScreenTable, TabScreenTable } from '../types';

export type ReportsStackParams = {
  Shift: undefined;
  ShiftHistory: undefined;
};

export type ReportsTabParams = {
  Reports: undefined;
};

export const reportsScreens: StackScreenTable<ReportsStackParams> = {};

export const reportsTabs: TabScreenTable<ReportsTabParams> = {};
