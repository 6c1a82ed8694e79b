import type { IconName } from '@/components';
import type { Capability } from '@/store';

import type { TabParams } from './types';

export interface TabDefinition {
  name: keyof TabParams;
  icon: IconName;
  requires?: Capability;
}

export const TABS: TabDefinition[] = [
  { name: 'Checkout', icon: 'cash-register' },
  { name: 'Members', icon: 'account-group' },
  { name: 'Products', icon: 'package-variant-closed', requires: 'manageStore' },
  { name: 'Marketing', icon: 'ticket-percent', requires: 'manageStore' },
  { name: 'Reports', icon: 'chart-box', requires: 'viewReports' },
  { name: 'More', icon: 'dots-horizontal-circle' },
];
