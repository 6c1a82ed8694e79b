import type { paymentErrors as source } from '../../en/errors/payment';
import type { ChineseTranslation } from '../../types';

export const paymentErrors: ChineseTranslation<typeof source> = {};
