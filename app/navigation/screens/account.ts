import { AboutScreen, LicencesScreen } from '@/screens/About';
import { DeleteAccountScreen } from '@/screens/DeleteAccount';
import { MoreScreen } from '@/screens/More';
import { PrivacyScreen } from '@/screens/Privacy';
import { SettingsScreen } from '@/screens/Settings';
import { StaffScreen } from '@/screens/Staff';

import type { StackScreenTable, TabScreenTable } from '../types';

export type AccountStackParams = {
  Staff: undefined;
  Settings: undefined;
  About: undefined;
  Licences: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type AccountTabParams = {
  More: undefined;
};

export const accountScreens: StackScreenTable<AccountStackParams> = {
  Staff: { component: StaffScreen, requires: 'manageStore' },
  Settings: { component: SettingsScreen },
  About: { component: AboutScreen },
  Licences: { component: LicencesScreen },
  Privacy: { component: PrivacyScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};

export const accountTabs: TabScreenTable<AccountTabParams> = { More: MoreScreen };
