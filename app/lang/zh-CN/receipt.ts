import type { receipt as source } from '../en/receipt';
import type { ChineseTranslation } from '../types';

export const receipt: ChineseTranslation<typeof source> = {};
