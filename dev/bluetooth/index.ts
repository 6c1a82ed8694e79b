export { FakeBluetooth } from './FakeBluetooth';
