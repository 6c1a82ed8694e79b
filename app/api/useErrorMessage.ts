import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@/utils/money';

import { isApiError } from './errors';

/** Adds `balance: '¥30.00'` beside each detail such as `balanceCents: 3000`. */
function addFormattedAmounts(details: Record<string, unknown>): Record<string, unknown> {
  const amounts = Object.entries(details).flatMap(([name, value]) =>
    name.endsWith('Cents') && typeof value === 'number' ? [[name.replace(/Cents$/, ''), formatMoney(value)]] : []
  );
  return { ...details, ...Object.fromEntries(amounts) };
}

/** Returns a function that translates a failed request's error at `errors.<code>`, with its details as parameters. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const defaultValue = t('errors.unknown');
      return isApiError(error)
        ? t(`errors.${error.code}`, { defaultValue, replace: addFormattedAmounts(error.details) })
        : defaultValue;
    },
    [t]
  );
}

/** Returns a function that translates the `errorCode` of a payment or a refund. */
export function useErrorCodeMessage(): (code: string) => string {
  const getErrorMessage = useErrorMessage();
  return (code) => getErrorMessage({ status: null, code, message: code, details: {} });
}
