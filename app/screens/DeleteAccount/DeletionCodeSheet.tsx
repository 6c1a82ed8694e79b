import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { BottomSheet, SubmitButton, Text } from '@/components';
import { deleteAccount, useAppDispatch, useSession } from '@/store';
import { maskPhone } from '@/utils/text';

import { signInSchema } from '../SignIn/schemas';
import { isSmsCodeError, SmsCodeField } from '../SignIn/SmsCodeField';
import { useSmsCodeRequest } from '../SignIn/useSmsCodeRequest';

const deletionSchema = signInSchema.pick({ code: true });

export function DeletionCodeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { phone } = useSession().staff;
  const codeRequest = useSmsCodeRequest(phone);
  const [error, setError] = useState<unknown>();
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { code: '' } });

  const submit = form.handleSubmit(async ({ code }) => {
    setError(undefined);
    await dispatch(deleteAccount(code)).catch((failure: unknown) =>
      isSmsCodeError(failure) ? form.setError('code', { message: getErrorMessage(failure) }) : setError(failure)
    );
  });

  return (
    <BottomSheet
      isVisible
      title={t('codeTitle')}
      onClose={onClose}
      footer={
        <SubmitButton
          error={error}
          variant="danger"
          label={t('confirm')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text color="muted">{t('codeMessage', { phone: maskPhone(phone) })}</Text>
      <SmsCodeField control={form.control} name="code" request={codeRequest} onSend={codeRequest.send} />
    </BottomSheet>
  );
}
