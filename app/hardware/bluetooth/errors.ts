export type DeviceFailure =
  | 'bluetoothUnavailable'
  | 'unreachable'
  | 'unsupportedDevice'
  | 'connectionLost'
  | 'paperOut'
  | 'coverOpen'
  | 'printerError';

export class DeviceError extends Error {
  constructor(readonly reason: DeviceFailure, message: string) {
    super(message);
    this.name = 'DeviceError';
  }
}

/** Returns the reason of a DeviceError, and `fallback` for an error of the transport. */
export function getDeviceFailure(error: unknown, fallback: DeviceFailure): DeviceFailure {
  return error instanceof DeviceError ? error.reason : fallback;
}
