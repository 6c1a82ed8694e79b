import type { paymentErrors as source } from '../../en/errors/payment';
import type { ChineseTranslation } from '../../types';

export const paymentErrors: ChineseTranslation<typeof source> = {
  coupon_min_spend_not_met: '这张券满 {{minSpend}} 才能用，这一单只有 {{subtotal}}。',
  charge_not_sent: '付款码没有发送成功，顾客未被扣款，请重新收款。',
};
