import { accountScreens, accountTabs } from './screens/account';
import { catalogScreens, catalogTabs } from './screens/catalog';
import { checkoutScreens, checkoutTabs } from './screens/checkout';
import { devicesScreens } from './screens/devices';
import { marketingScreens, marketingTabs } from './screens/marketing';
import { membersScreens, membersTabs } from './screens/members';
import { ordersScreens } from './screens/orders';
import { paymentScreens } from './screens/payment';
import { reportsScreens, reportsTabs } from './screens/reports';
import type { RootStackParams, StackScreenTable, TabParams, TabScreenTable } from './types';

export const STACK_SCREENS: StackScreenTable<Omit<RootStackParams, 'Tabs'>> = {
  ...accountScreens,
  ...catalogScreens,
  ...checkoutScreens,
  ...devicesScreens,
  ...marketingScreens,
  ...membersScreens,
  ...ordersScreens,
  ...paymentScreens,
  ...reportsScreens,
};

export const TAB_SCREENS: TabScreenTable<TabParams> = {
  ...accountTabs,
  ...catalogTabs,
  ...checkoutTabs,
  ...marketingTabs,
  ...membersTabs,
  ...reportsTabs,
};
