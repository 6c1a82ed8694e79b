import type { PickedFile } from '@/context';

import { api } from './api';
import type { ApiRequest } from './baseApi';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface UploadInput {
  file: PickedFile;
  /** Further multipart fields. */
  fields?: Record<string, string>;
  params?: object;
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Builds a multipart request, which the endpoint generator cannot do. */
export function buildUploadRequest(url: string, { file, fields = {}, params, onProgress }: UploadInput): ApiRequest {
  const body = new FormData();
  body.append('file', file.formDataValue as Blob);
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  return {
    url,
    method: 'POST',
    body,
    params,
    // Android rejects the form-urlencoded type that axios would otherwise set.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
  };
}

export const { useSendPhotoMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sendPhoto: build.mutation<{ url: string }, UploadInput>({
      query: (input) => buildUploadRequest('/uploads', input),
    }),
  }),
});
