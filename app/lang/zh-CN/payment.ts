import type { payment as source } from '../en/payment';
import type { ChineseTranslation } from '../types';

export const payment: ChineseTranslation<typeof source> = {};
