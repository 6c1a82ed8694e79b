import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { hasErrorCode } from '@/api';
import { ErrorNotice, type FieldBinding, Text, TextButton, TextField } from '@/components';
import { useTheme } from '@/config/theme';

import type { SmsCodeRequest } from './useSmsCodeRequest';

const MAX_SHOWN_SECONDS = 99;

interface SendButtonProps {
  request: SmsCodeRequest;
  onSend(): void;
}

interface SmsCodeFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output>, SendButtonProps {
  onSubmit?(): void;
}

/** True for an error that belongs under the code field. */
export function isSmsCodeError(error: unknown): boolean {
  return hasErrorCode(error, 'wrong_sms_code', 'sms_code_expired');
}

function SendButton({ request: { isSending, wasSent, secondsUntilResend }, onSend }: SendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isSending) {
    return <ActivityIndicator color={colors.muted} aria-label={t('common.loading')} />;
  }
  if (secondsUntilResend === 0) {
    return <TextButton label={t(wasSent ? 'account.signIn.resendCode' : 'account.signIn.sendCode')} onPress={onSend} />;
  }
  return (
    <Text variant="small" color="muted">
      {secondsUntilResend > MAX_SHOWN_SECONDS
        ? t('account.signIn.resendInMinutes', { minutes: Math.ceil(secondsUntilResend / 60) })
        : t('account.signIn.resendInSeconds', { seconds: secondsUntilResend })}
    </Text>
  );
}

export function SmsCodeField<Values extends FieldValues, Output>({
  control,
  name,
  request,
  onSend,
  onSubmit,
}: SmsCodeFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={name}
        label={t('account.signIn.code')}
        placeholder={t('account.signIn.codePlaceholder')}
        keyboardType="number-pad"
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        maxLength={7}
        onSubmitEditing={onSubmit}
        suffix={<SendButton request={request} onSend={onSend} />}
      />
      <ErrorNotice error={request.error} onRetry={request.secondsUntilResend === 0 ? onSend : undefined} />
    </>
  );
}
