import type { ReactElement } from 'react';

import type { PreviewPhone } from '../createPreviewPhone';
import { useObservable } from './useObservable';

export function SmsNotification({ lastSms }: Pick<PreviewPhone, 'lastSms'>): ReactElement | null {
  const message = useObservable(lastSms);
  return (
    message && (
      <button key={message.code} className="sms" onClick={() => lastSms.set(null)}>
        <small>SMS to {message.phone}</small>
        【开张收银】验证码 <b>{message.code}</b>，5 分钟内有效。
      </button>
    )
  );
}
