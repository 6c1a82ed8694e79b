import { DevicesScreen } from '@/screens/Devices';

import type { StackScreenTable } from '../types';

export type DevicesStackParams = {
  Devices: undefined;
};

export const devicesScreens: StackScreenTable<DevicesStackParams> = {
  Devices: { component: DevicesScreen },
};
