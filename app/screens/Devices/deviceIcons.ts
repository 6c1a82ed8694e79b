import type { IconName } from '@/components';
import type { DeviceKind } from '@/hardware';

export const DEVICE_ICONS: Record<DeviceKind, IconName> = { printer: 'printer', scale: 'scale' };
