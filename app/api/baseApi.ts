import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { type ApiError, toApiError } from './errors';

export interface ApiRequest
  extends Pick<AxiosRequestConfig, 'method' | 'params' | 'responseType' | 'timeout' | 'onUploadProgress'> {
  url: string;
  body?: unknown;
  headers?: Record<string, string | null | undefined>;
}

/** The part of the thunk extra argument that the base query reads. */
export interface ApiDependencies {
  httpClient: AxiosInstance;
}

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;

const sendRequest: ApiBaseQuery = async ({ body, ...config }, { extra }) => {
  try {
    const response = await (extra as ApiDependencies).httpClient.request<unknown>({ ...config, data: body });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  // By default RTK Query waits until no request is pending, so a long import would hold back every live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
