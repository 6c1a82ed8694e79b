import type { accountErrors as source } from '../../en/errors/account';
import type { ChineseTranslation } from '../../types';

export const accountErrors: ChineseTranslation<typeof source> = {
  unknown: '出了点问题，请再试一次',
  network_error: '连不上服务器，请检查网络后重试',
  timeout: '网络太慢，服务器没有响应，请重试',
  internal_error: '服务器出了点问题，请稍后再试',
  service_unavailable: '服务器正忙，请稍后再试',
  not_signed_in: '登录已失效，请重新登录',
  permission_denied: '你没有这项权限，请联系店主',
  not_found: '这条记录已经不存在了',
  invalid_input: '填写的内容有误，请检查后再试',
  too_large: '内容太大，传不上去',
  client_ref_reused: '这一笔已经提交过，但内容不一样，请先核对记录',
  wrong_sms_code: '验证码不正确，请重新输入',
  sms_code_expired: '验证码已失效，请重新获取',
  sms_rate_limited: '验证码获取太频繁，请稍后再试',
  sms_unavailable: '短信没发出去，请再试一次',
  store_setup_required: '请先完成开店',
  phone_active_elsewhere: '这个手机号已经在一家店里了，要先退出那家店',
  duplicate_staff_phone: '员工里已经有这个手机号了',
  owner_immutable: '店主不能停用，也不能取消权限',
  mail_not_configured: '服务器还没开通邮件，请联系服务商',
  provider_money_unresolved: '还有扫码付款或退款没有结果，请先到订单里处理完',
};
