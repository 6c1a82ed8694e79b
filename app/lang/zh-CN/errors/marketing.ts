import type { marketingErrors as source } from '../../en/errors/marketing';
import type { ChineseTranslation } from '../../types';

export const marketingErrors: ChineseTranslation<typeof source> = {
  card_plan_retired: '这张卡已停售，请换一种。',
  coupon_not_issuing: '这张券已过期或已停发。',
  coupon_quantity_exceeded: '券不够了：还剩 {{remainingCount}} 张，需要 {{requestedCount}} 张。店主可以调高总量。',
  coupon_total_below_issued: '已经发出 {{issuedCount}} 张，总量不能比这少。',
};
