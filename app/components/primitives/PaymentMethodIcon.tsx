import type { Tone } from '@/config/theme';

import type { IconName } from './Icon';
import { IconCircle } from './pictures';

export const PAYMENT_METHOD_STYLES = {
  cash: { icon: 'cash', tone: 'success' },
  wechat: { icon: 'wechat', tone: 'success' },
  alipay: { icon: 'qrcode-scan', tone: 'info' },
  bestpay: { icon: 'cellphone-check', tone: 'danger' },
  stored_value: { icon: 'wallet', tone: 'warning' },
  on_account: { icon: 'notebook-edit', tone: 'info' },
  external: { icon: 'qrcode', tone: 'neutral' },
  split: { icon: 'call-split', tone: 'primary' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

interface PaymentMethodIconProps {
  method: keyof typeof PAYMENT_METHOD_STYLES;
  isMuted?: boolean;
  size?: number;
}

export function PaymentMethodIcon({ method, isMuted = false, size }: PaymentMethodIconProps) {
  const { icon, tone } = PAYMENT_METHOD_STYLES[method];
  return <IconCircle icon={icon} tone={isMuted ? 'neutral' : tone} size={size} />;
}
