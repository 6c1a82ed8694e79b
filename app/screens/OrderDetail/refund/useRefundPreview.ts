import { skipToken } from '@reduxjs/toolkit/query';

import { api, type RefundEffectsOutput, type RefundSelection } from '@/api';
import { useDebouncedValue } from '@/components';

// The generator makes every POST a mutation, which would refetch the store's data after each preview.
const { useGetRefundPreviewQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getRefundPreview: build.query<RefundEffectsOutput, { orderId: string; selection: RefundSelection }>({
      query: ({ orderId, selection }) => ({
        url: `/orders/${orderId}/refunds/preview`,
        method: 'POST',
        body: selection,
      }),
      providesTags: ['orders'],
      keepUnusedDataFor: 0,
    }),
  }),
});

interface RefundPreview {
  /** The latest effects, which belong to an earlier selection until `isCurrent`. */
  effects?: RefundEffectsOutput;
  isCurrent: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** While `isPaused`, nothing is requested and the latest effects count as current. */
export function useRefundPreview(orderId: string, selection: RefundSelection | null, isPaused: boolean): RefundPreview {
  const selectionJson = JSON.stringify(selection);
  const isSettled = useDebouncedValue(selectionJson) === selectionJson;
  const { currentData, data, error, refetch } = useGetRefundPreviewQuery(
    selection && isSettled && !isPaused ? { orderId, selection } : skipToken
  );
  const isUsable = selection !== null && !error;
  const isCurrent = isUsable && (isPaused || currentData !== undefined);
  return { effects: isUsable ? data : undefined, isCurrent, error, refetch };
}
