import { Buffer } from 'buffer';

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type ExportOrdersApiArg } from '@/api';
import type { DateRange } from '@/components';
import { useServices } from '@/context';
import { getStoreDate } from '@/utils/dates';

export type ExportKind = 'products' | 'members' | 'ledger' | 'orders';

const EXPORT_TIMEOUT_MS = 300_000;
const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// A mutation, because a query would keep the file in the cache.
const { useDownloadExportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    downloadExport: build.mutation<string, { kind: ExportKind; params: ExportOrdersApiArg }>({
      query: ({ kind, params }) => ({
        url: `/exports/${kind}`,
        params,
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      }),
      transformResponse: (content: ArrayBuffer) => Buffer.from(content).toString('base64'),
    }),
  }),
});

interface Exporter {
  /** The export that is being downloaded. */
  activeKind: ExportKind | undefined;
  error: unknown;
  shareExport: (kind: ExportKind, range?: DateRange) => Promise<void>;
}

export function useExport(): Exporter {
  const { t, i18n } = useTranslation();
  const { sharing } = useServices();
  const [downloadExport] = useDownloadExportMutation();
  const [activeKind, setActiveKind] = useState<ExportKind>();
  const [error, setError] = useState<unknown>();

  async function shareExport(kind: ExportKind, range?: DateRange): Promise<void> {
    setActiveKind(kind);
    setError(undefined);
    const request = downloadExport({ kind, params: { language: i18n.language === 'en' ? 'en' : 'zh-CN', ...range } });
    const dates = range ? `${range.from}_${range.to}` : getStoreDate(Date.now());
    const name = `${t(`imports.export.${kind}.title`)}_${dates}.xlsx`.replace(/ /g, '_');
    try {
      await sharing.shareFile({ name, mimeType: XLSX_MIME_TYPE, base64: await request.unwrap() });
    } catch (failure) {
      setError(failure);
    } finally {
      request.reset();
      setActiveKind(undefined);
    }
  }

  return { activeKind, error, shareExport };
}
