import type { reports as source } from '../en/reports';
import type { ChineseTranslation } from '../types';

export const reports: ChineseTranslation<typeof source> = {};
