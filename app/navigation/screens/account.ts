import type { StackScreenTable, TabScreenTable } from '../types';

export type AccountStackParams = {
  Staff: undefined;
  Settings: undefined;
  About: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type AccountTabParams = {
  More: undefined;
};

export const accountScreens: StackScreenTable<AccountStackParams> = {};

export const accountTabs: TabScreenTable<AccountTabParams> = {};
