import { z } from 'zod';

import type { TranslationKey } from '@/lang';

const MAX_KEY_LENGTH = 8000;

function buildIdSchema(pattern: RegExp, message: TranslationKey) {
  return z.string().trim().regex(pattern, message);
}

const keySchema = z.string().trim().min(1, 'common.validation.required').max(MAX_KEY_LENGTH, 'errors.invalid_key');

const wechatAccountSchema = z.object({
  merchantId: buildIdSchema(/^\d{8,32}$/, 'orders.accounts.wechat.merchantIdError'),
  appId: buildIdSchema(/^[\da-z]{8,32}$/i, 'orders.accounts.wechat.appIdError'),
  certificateSerialNumber: buildIdSchema(/^[\da-f]{16,64}$/i, 'orders.accounts.wechat.certificateSerialNumberError'),
  apiV3Key: buildIdSchema(/^[!-~]{32}$/, 'orders.accounts.wechat.apiV3KeyError'),
  publicKeyId: buildIdSchema(/^PUB_KEY_ID_[\dA-Za-z]{1,64}$/, 'orders.accounts.wechat.publicKeyIdError'),
  privateKey: keySchema,
  publicKey: keySchema,
});

// Alipay's fields are a subset of WeChat Pay's, so both share one form type and the other fields stay empty.
const alipayAccountSchema = wechatAccountSchema.extend({
  appId: buildIdSchema(/^\d{16,32}$/, 'orders.accounts.alipay.appIdError'),
  merchantId: z.string(),
  certificateSerialNumber: z.string(),
  apiV3Key: z.string(),
  publicKeyId: z.string(),
});

export const ACCOUNT_SCHEMAS = { wechat: wechatAccountSchema, alipay: alipayAccountSchema };
