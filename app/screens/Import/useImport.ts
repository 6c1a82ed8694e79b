import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { hasErrorCode, type ImportLayout } from '@/api';
import { type PickedFile, useServices } from '@/context';

import {
  type ColumnMapping,
  type ImportKind,
  type ImportOutput,
  useCommitImportMutation,
  usePreviewImportMutation,
} from './importApi';

interface Selection {
  file: PickedFile;
  mapping?: ColumnMapping;
  /** Identifies this file with this mapping, so that a retry after a lost reply reports the first result. */
  clientRef: string;
}

interface Preview {
  layout: ImportLayout;
  missingFields: string[];
  /** Undefined while a required field has no column. */
  output?: ImportOutput;
}

export interface ImportFlow {
  fileName: string | undefined;
  preview: Preview | undefined;
  result: ImportOutput | undefined;
  activity: 'checking' | 'importing' | undefined;
  uploadedFraction: number;
  previewError: unknown;
  commitError: unknown;
  hasPickerFailed: boolean;
  pickFile: () => Promise<void>;
  changeMapping: (mapping: ColumnMapping) => void;
  retryPreview: () => void;
  commit: () => void;
}

/** The server keeps nothing between requests: each preview and the import itself upload the file. */
export function useImport(kind: ImportKind): ImportFlow {
  const { documentPicker } = useServices();
  const [previewImport, previewState] = usePreviewImportMutation();
  const [commitImport, commitState] = useCommitImportMutation();
  const [selection, setSelection] = useState<Selection>();
  const [preview, setPreview] = useState<Preview>();
  const [uploadedFraction, onProgress] = useState(0);
  const [hasPickerFailed, setHasPickerFailed] = useState(false);

  async function requestPreview(file: PickedFile, mapping?: ColumnMapping): Promise<void> {
    setSelection({ file, mapping, clientRef: generateUuid() });
    // The columns stay on screen while their new mapping is checked; the totals of the old mapping do not.
    setPreview(mapping && preview && { layout: { ...preview.layout, mapping }, missingFields: [] });
    commitState.reset();
    onProgress(0);
    const { data, error } = await previewImport({ kind, file, mapping, onProgress });
    if (data) {
      setPreview({ layout: data.layout, missingFields: [], output: data });
    } else if (hasErrorCode(error, 'import_columns_missing')) {
      setPreview({
        layout: error.details.layout as ImportLayout,
        missingFields: error.details.missingFields as string[],
      });
    }
  }

  async function pickFile(): Promise<void> {
    const result = await documentPicker.pickSpreadsheet().catch(() => null);
    setHasPickerFailed(result === null || result.status === 'denied');
    if (result?.status === 'picked') {
      await requestPreview(result.file);
    }
  }

  function commit(): void {
    if (selection) {
      onProgress(0);
      void commitImport({ kind, ...selection, onProgress });
    }
  }

  function getActivity(): ImportFlow['activity'] {
    if (commitState.isLoading) {
      return 'importing';
    }
    return previewState.isLoading ? 'checking' : undefined;
  }

  return {
    fileName: selection?.file.name,
    preview,
    result: commitState.data,
    activity: getActivity(),
    uploadedFraction,
    previewError: hasErrorCode(previewState.error, 'import_columns_missing') ? undefined : previewState.error,
    commitError: commitState.error,
    hasPickerFailed,
    pickFile,
    changeMapping: (mapping) => selection && requestPreview(selection.file, mapping),
    retryPreview: () => selection && requestPreview(selection.file, selection.mapping),
    commit,
  };
}
