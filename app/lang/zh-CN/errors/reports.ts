import type { reportsErrors as source } from '../../en/errors/reports';
import type { ChineseTranslation } from '../../types';

export const reportsErrors: ChineseTranslation<typeof source> = {};
