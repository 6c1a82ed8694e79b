import { useObservableValue } from './bluetooth/ObservableValue';
import { useDeviceManager } from './HardwareProvider';
import { getSellableGrams, type ScaleReading } from './scale/reading';
import { type DeviceStatus, useDeviceStatus } from './useDeviceStatus';

export interface Scale extends DeviceStatus {
  /** Null unless a frame arrived within the last 2 s. */
  reading: ScaleReading | null;
  /** Null unless the reading is stable and positive. */
  sellableGrams: number | null;
}

/** Renders on every change of weight, so call it in the component that shows the weight. */
export function useScale(): Scale {
  const reading = useObservableValue(useDeviceManager().scaleReading);
  return { ...useDeviceStatus('scale'), reading, sellableGrams: getSellableGrams(reading) };
}
