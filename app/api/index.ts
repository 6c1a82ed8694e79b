export { announceChanges, api } from './api';
export type { ApiDependencies, ApiRequest } from './baseApi';
export {
  type ApiError,
  hasErrorCode,
  isApiError,
  isClientError,
  isRefusal,
  isUnansweredError,
  toApiError,
} from './errors';
export * from './generated';
export type { SessionOutput as Session } from './generated';
export { createHttpClient, REQUEST_TIMEOUT_MS } from './httpClient';
export { getAffectedTopics, isTopic, type Topic, TOPICS, topicsChanged } from './topics';
export { buildUploadRequest, type UploadInput, useSendPhotoMutation } from './uploads';
export { useErrorCodeMessage, useErrorMessage } from './useErrorMessage';
export { MAX_PAGE_SIZE, type PagedListResult, usePagedList } from './usePagedList';
export { createWebSocketNotifier } from './webSocketNotifier';
