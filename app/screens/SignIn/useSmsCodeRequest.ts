import { useEffect, useState } from 'react';

import { hasErrorCode, useRequestSmsCodeMutation } from '@/api';

export interface SmsCodeRequest {
  /** Resolves to whether the code was sent. */
  send(): Promise<boolean>;
  isSending: boolean;
  wasSent: boolean;
  secondsUntilResend: number;
  error: unknown;
}

/** Counts down from the clock rather than by ticks, because timers stop while the user reads the SMS in another app. */
function useSecondsUntil(deadlineMs: number): number {
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    const timer = isRunning ? setInterval(() => setTickCount((count) => count + 1), 1000) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingSeconds;
}

/** Requests a code for `phone`. The countdown and the error belong to the number that they were issued for. */
export function useSmsCodeRequest(phone: string): SmsCodeRequest {
  const [requestSmsCode, { isLoading, error, originalArgs }] = useRequestSmsCodeMutation();
  const [lastSend, setLastSend] = useState({ phone: '', resendAtMs: 0 });
  const wasSent = phone !== '' && lastSend.phone === phone;

  async function send(): Promise<boolean> {
    const result = await requestSmsCode({ smsRequestInput: { phone } });
    const waitSeconds = hasErrorCode(result.error, 'sms_rate_limited')
      ? Number(result.error.details.retryAfterSeconds)
      : result.data?.resendAfterSeconds;
    if (waitSeconds !== undefined) {
      setLastSend({ phone, resendAtMs: Date.now() + waitSeconds * 1000 });
    }
    return result.data !== undefined;
  }

  return {
    send,
    isSending: isLoading,
    wasSent,
    secondsUntilResend: useSecondsUntil(wasSent ? lastSend.resendAtMs : 0),
    error: originalArgs?.smsRequestInput.phone === phone ? error : undefined,
  };
}
