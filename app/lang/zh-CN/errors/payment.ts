import type { paymentErrors as source } from '../../en/errors/payment';
import type { ChineseTranslation } from '../../types';

export const paymentErrors: ChineseTranslation<typeof source> = {
  charge_not_sent: '付款码没有发送成功，顾客未被扣款，请重新收款。',
};
