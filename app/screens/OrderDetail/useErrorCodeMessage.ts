import { useErrorMessage } from '@/api';

/** Returns a function that translates the `errorCode` of a payment or a refund. */
export function useErrorCodeMessage(): (code: string) => string {
  const getErrorMessage = useErrorMessage();
  return (code) => getErrorMessage({ status: null, code, message: code, details: {} });
}
