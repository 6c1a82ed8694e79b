import { AxiosError, type AxiosResponse } from 'axios';

import { en } from '@/lang/en';

import { toApiError } from './errors';
import openApi from '../../server/openapi.json';

function buildResponseError(status: number, data: unknown): AxiosError {
  return new AxiosError('Request failed', undefined, undefined, null, { status, data } as AxiosResponse);
}

it("keeps the server's code and details", () => {
  const body = { code: 'duplicate_staff_phone', message: 'Phone exists', details: { staffId: 'staff-1' } };

  expect(toApiError(buildResponseError(409, body))).toEqual({ status: 409, ...body });
});

it.each([
  ['a refused connection', new AxiosError('Network Error', 'ERR_NETWORK'), 'network_error'],
  ['an expired timeout', new AxiosError('timeout of 15000ms exceeded', 'ECONNABORTED'), 'timeout'],
  ["a proxy's 502 page", buildResponseError(502, '<html>'), 'network_error'],
  ["a proxy's 413 page", buildResponseError(413, '<html>'), 'too_large'],
  ['a 500 without an error body', buildResponseError(500, 'Internal Server Error'), 'unknown'],
  ['an exception in the app', new TypeError('x is undefined'), 'unknown'],
])('classifies %s', (_description, error, expectedCode) => {
  expect(toApiError(error).code).toBe(expectedCode);
});

it('has a translation for each error code of the server', () => {
  expect(openApi['x-error-codes'].filter((code) => !(code in en.errors || `${code}_other` in en.errors))).toEqual([]);
});
