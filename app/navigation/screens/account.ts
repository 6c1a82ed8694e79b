import { MoreScreen } from '@/screens/More';
import { PrivacyScreen } from '@/screens/Privacy';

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

export const accountScreens: StackScreenTable<AccountStackParams> = {
  Privacy: { component: PrivacyScreen },
};

export const accountTabs: TabScreenTable<AccountTabParams> = { More: MoreScreen };
