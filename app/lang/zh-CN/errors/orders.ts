import type { ordersErrors as source } from '../../en/errors/orders';
import type { ChineseTranslation } from '../../types';

export const ordersErrors: ChineseTranslation<typeof source> = {};
