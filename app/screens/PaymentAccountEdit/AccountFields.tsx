import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/components';
import { useServices } from '@/context';

import type { AccountMethod, AccountValues } from './useAccountForm';

// Keeps keys out of the keyboard's suggestions and the system's autofill.
const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off', spellCheck: false } as const;
const WECHAT_FIELDS = ['merchantId', 'appId', 'certificateSerialNumber', 'apiV3Key', 'publicKeyId'] as const;

interface AccountFieldsProps {
  method: AccountMethod;
  form: UseFormReturn<AccountValues>;
}

function KeyField({ method, form, name }: AccountFieldsProps & { name: 'privateKey' | 'publicKey' }) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const label = t(`orders.accounts.${method}.${name}`);

  async function readKeyFile() {
    try {
      const text = await documentPicker.pickTextFile();
      if (text !== null) {
        form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
      }
    } catch {
      form.setError(name, { message: 'orders.accounts.fileUnreadable' });
    }
  }

  return (
    <TextField
      {...VERBATIM_INPUT}
      control={form.control}
      name={name}
      label={label}
      hint={t(`orders.accounts.${method}.${name}Hint`)}
      placeholder={t('orders.accounts.pasteKey')}
      suffix={
        <IconButton
          icon="folder-open-outline"
          color="primaryText"
          label={t('orders.accounts.chooseFile', { name: label })}
          onPress={readKeyFile}
        />
      }
    />
  );
}

export function AccountFields({ method, form }: AccountFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      {method === 'wechat' ? (
        WECHAT_FIELDS.map((name) => (
          <TextField
            {...VERBATIM_INPUT}
            key={name}
            control={form.control}
            name={name}
            label={t(`orders.accounts.wechat.${name}`)}
            keyboardType={name === 'merchantId' ? 'number-pad' : 'ascii-capable'}
          />
        ))
      ) : (
        <TextField
          control={form.control}
          name="appId"
          label={t('orders.accounts.alipay.appId')}
          keyboardType="number-pad"
        />
      )}
      <KeyField method={method} form={form} name="privateKey" />
      <KeyField method={method} form={form} name="publicKey" />
    </>
  );
}
