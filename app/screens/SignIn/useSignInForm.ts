import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useErrorMessage, useVerifySmsCodeMutation } from '@/api';
import { beginStoreSetup, signIn, useAppDispatch } from '@/store';
import { normalizePhone } from '@/utils/text';

import { signInSchema } from './schemas';
import { isSmsCodeError } from './SmsCodeField';
import { useSmsCodeRequest } from './useSmsCodeRequest';

export function useSignInForm() {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [verifySmsCode] = useVerifySmsCodeMutation();
  const [error, setError] = useState<unknown>();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { phone: '', code: '' } });
  const codeRequest = useSmsCodeRequest(normalizePhone(useWatch({ control: form.control, name: 'phone' })));

  async function sendCode(): Promise<void> {
    if ((await form.trigger('phone', { shouldFocus: true })) && (await codeRequest.send())) {
      form.resetField('code');
      form.setFocus('code');
    }
  }

  const submit = form.handleSubmit(async (smsVerifyInput) => {
    setError(undefined);
    try {
      const { token, staff, store } = await verifySmsCode({ smsVerifyInput }).unwrap();
      if (staff && store) {
        await dispatch(signIn(token, { staff, store }));
      } else {
        dispatch(beginStoreSetup(token));
      }
    } catch (failure) {
      if (isSmsCodeError(failure)) {
        form.setError('code', { message: getErrorMessage(failure) });
      } else {
        setError(failure);
      }
    }
  });

  return {
    control: form.control,
    codeRequest,
    sendCode,
    submit: () => submit(),
    isSubmitting: form.formState.isSubmitting,
    error,
  };
}
