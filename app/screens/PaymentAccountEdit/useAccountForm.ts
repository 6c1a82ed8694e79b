import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { hasErrorCode, useSaveAlipayAccountMutation, useSaveWechatAccountMutation } from '@/api';

import { ACCOUNT_SCHEMAS } from './schemas';

export type AccountMethod = keyof typeof ACCOUNT_SCHEMAS;
export type AccountValues = z.infer<typeof ACCOUNT_SCHEMAS.wechat>;

const EMPTY_VALUES: AccountValues = {
  merchantId: '',
  appId: '',
  certificateSerialNumber: '',
  apiV3Key: '',
  publicKeyId: '',
  privateKey: '',
  publicKey: '',
};

export function useAccountForm(method: AccountMethod, onSaved: () => void) {
  const [saveWechatAccount, wechatSave] = useSaveWechatAccountMutation();
  const [saveAlipayAccount, alipaySave] = useSaveAlipayAccountMutation();
  const form = useForm<AccountValues>({ resolver: zodResolver(ACCOUNT_SCHEMAS[method]), defaultValues: EMPTY_VALUES });
  const { error, isLoading } = method === 'wechat' ? wechatSave : alipaySave;

  const save = form.handleSubmit(async (values) => {
    const { appId, privateKey, publicKey } = values;
    const result = await (method === 'wechat'
      ? saveWechatAccount({ wechatAccountInput: values })
      : saveAlipayAccount({ alipayAccountInput: { appId, privateKey, publicKey } }));
    if (isKeyError(result.error)) {
      const field = result.error.details.field === 'privateKey' ? 'privateKey' : 'publicKey';
      form.setError(field, { message: `errors.${result.error.code}` }, { shouldFocus: true });
    } else if (result.data) {
      onSaved();
    }
  });

  return { form, save, isSaving: isLoading, error: isKeyError(error) ? undefined : error };
}

function isKeyError(error: unknown) {
  return hasErrorCode(error, 'invalid_key', 'own_public_key');
}
