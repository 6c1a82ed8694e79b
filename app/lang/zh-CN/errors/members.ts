import type { membersErrors as source } from '../../en/errors/members';
import type { ChineseTranslation } from '../../types';

export const membersErrors: ChineseTranslation<typeof source> = {
  duplicate_member_phone: '这个手机号已经是会员：{{name}}。',
  duplicate_card_number: '这个卡号已经属于会员：{{name}}。',
  member_phone_change_denied: '这位会员有余额或卡，请让店主修改手机号或卡号。',
  member_erased: '这位会员已注销，账户不能再使用。',
  member_not_settled: '这位会员还有余额 {{balance}}、欠款 {{debt}}，请先结清。',
  member_has_open_order: '这位会员有未完成的订单或退款，请先到“订单”里处理。',
  insufficient_balance: '余额只有 {{balance}}，可以先充值或组合支付。',
  settlement_exceeds_debt: '只欠 {{debt}}，请改小金额。',
  insufficient_points: '积分不够，现在只有 {{points}} 分。',
  balance_changed: '余额刚变成 {{balance}}，请核对金额后再试。',
  payout_exceeds_paid_balance: '最多可退 {{refundable}}。',
  card_of_other_member: '这张卡不是这位会员的。',
  card_cancelled: '“{{name}}”已退卡，不能再用。',
  card_expired: '“{{name}}”已于 {{expiresAt}} 到期，店主可以延期。',
  product_not_covered: '“{{name}}”不含这个项目。',
  insufficient_visits: '“{{name}}”次数不够，只剩 {{remainingVisits}} 次。',
  card_not_extended: '新的到期日要晚于原到期日，且不能早于今天。',
  coupon_of_other_member: '这张券不是这位会员的。',
  coupon_redeemed: '这张券已经用过了。',
  coupon_not_started: '这张券 {{validFrom}} 起才能用。',
  coupon_expired: '这张券已于 {{validTo}} 过期。',
  coupon_not_exchangeable: '这张券不能用积分兑换。',
};
