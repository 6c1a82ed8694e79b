import type { devices as source } from '../en/devices';
import type { ChineseTranslation } from '../types';

export const devices: ChineseTranslation<typeof source> = {};
