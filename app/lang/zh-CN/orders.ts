import type { orders as source } from '../en/orders';
import type { ChineseTranslation } from '../types';

export const orders: ChineseTranslation<typeof source> = {};
