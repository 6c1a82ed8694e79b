import type { checkout as source } from '../en/checkout';
import type { ChineseTranslation } from '../types';

export const checkout: ChineseTranslation<typeof source> = {};
