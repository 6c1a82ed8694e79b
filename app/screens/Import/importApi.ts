import {
  announceChanges,
  api,
  type ApiRequest,
  buildUploadRequest,
  type MemberImportOutput,
  type ProductImportOutput,
  type UploadInput,
} from '@/api';

export type ImportKind = 'products' | 'members';
export type ImportOutput = ProductImportOutput | MemberImportOutput;
/** Field name to 0-based column index. */
export type ColumnMapping = Record<string, number>;

interface ImportRequest extends Pick<UploadInput, 'file' | 'onProgress'> {
  kind: ImportKind;
  /** Without it, the server matches the columns by their headers. */
  mapping?: ColumnMapping;
  clientRef?: string;
}

function buildImportRequest({ kind, mapping, clientRef, ...upload }: ImportRequest, dryRun: boolean): ApiRequest {
  const params = { dryRun, clientRef, mapping: mapping && JSON.stringify(mapping) };
  return buildUploadRequest(`/imports/${kind}`, { ...upload, params });
}

export const { usePreviewImportMutation, useCommitImportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation<ImportOutput, ImportRequest>({
      query: (request) => buildImportRequest(request, true),
    }),
    commitImport: build.mutation<ImportOutput, ImportRequest>({
      query: (request) => buildImportRequest(request, false),
      onQueryStarted: announceChanges(['imports']),
    }),
  }),
});
