export { FakeBluetooth } from './FakeBluetooth';
export { pairFakeDevices } from './pairFakeDevices';
