import { isAxiosError } from 'axios';

/** The error of every failed request. It is a plain object because Redux stores it. */
export interface ApiError {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** The server's snake_case code, or `network_error`, `timeout` or `unknown`. */
  code: string;
  /** A technical message. Users see the translation of `code` instead. */
  message: string;
  details: Record<string, unknown>;
}

/** The meaning of a reverse proxy's own answers, which lack the API's error body. */
const PROXY_ERROR_CODES: Record<number, string> = {
  413: 'too_large',
  502: 'network_error',
  503: 'network_error',
  504: 'timeout',
};
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
/** Unauthorized, Request Timeout and Too Many Requests say nothing about the request's content. */
const TRANSIENT_STATUSES = [401, 408, 429];

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isApiError(error: unknown): error is ApiError {
  return isRecord(error) && typeof error.code === 'string' && 'status' in error && isRecord(error.details);
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return isApiError(error) && codes.includes(error.code);
}

/** True when the API server's answer did not arrive, so the request may or may not have been applied. */
export function isUnansweredError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout');
}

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

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<unknown>(error)) {
    return { status: null, code: 'unknown', message: String(error), details: {} };
  }
  const { response, message } = error;
  if (!response) {
    const code = TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'network_error';
    return { status: null, code, message, details: {} };
  }
  const { status, data } = response;
  if (isRecord(data) && typeof data.code === 'string') {
    return {
      status,
      code: data.code,
      message: String(data.message),
      details: isRecord(data.details) ? data.details : {},
    };
  }
  return { status, code: PROXY_ERROR_CODES[status] ?? 'unknown', message, details: {} };
}
