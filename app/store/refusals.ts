import { type ApiError, isApiError } from '@/api';

/** Unauthorized, Request Timeout and Too Many Requests say nothing about the request's content. */
const TRANSIENT_STATUSES = [401, 408, 429];

/** True for a 4xx of the API server. A reply without an error code came from a proxy or a captive portal. */
export function isClientError(error: unknown): error is ApiError & { status: number } {
  return (
    isApiError(error) && error.code !== 'unknown' && error.status !== null && error.status >= 400 && error.status < 500
  );
}

/** True when the server examined the request's content and stored nothing. */
export function isRefusal(error: unknown): error is ApiError {
  return isClientError(error) && !TRANSIENT_STATUSES.includes(error.status);
}
