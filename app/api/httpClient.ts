import axios, { type AxiosInstance, isAxiosError } from 'axios';

import { isUnansweredError, toApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  baseUrl: string;
  getToken(): string | null;
  /** The server refused the current token. */
  onUnauthorized(): void;
  onUnanswered(): void;
}

export function createHttpClient({
  baseUrl,
  getToken,
  onUnauthorized,
  onUnanswered,
}: HttpClientOptions): AxiosInstance {
  // `indexes: null` sends an array as a repeated key, which is the form that FastAPI reads.
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

  function getAuthorization(): string | null {
    const token = getToken();
    return token && `Bearer ${token}`;
  }

  /** A late 401 for a token that has since been replaced must not end the current session. */
  function wasSentWithCurrentToken(error: unknown): boolean {
    const authorization = getAuthorization();
    return authorization !== null && isAxiosError(error) && error.config?.headers.Authorization === authorization;
  }

  client.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    const apiError = toApiError(error);
    if (isUnansweredError(apiError)) {
      onUnanswered();
    } else if (apiError.status === 401 && wasSentWithCurrentToken(error)) {
      onUnauthorized();
    }
    throw error;
  });
  return client;
}
