import type { StackScreenTable } from '../types';

export type DevicesStackParams = {
  Devices: undefined;
};

export const devicesScreens: StackScreenTable<DevicesStackParams> = {};
