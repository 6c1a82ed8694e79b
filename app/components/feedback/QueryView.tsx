import type { ReactNode } from 'react';

import { ListSkeleton } from './Skeleton';
import { ErrorView } from './states';

interface QueryViewProps<Data> {
  query: { data?: Data; currentData?: Data; error?: unknown; isFetching?: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, its skeleton or its error. Data of previous query arguments is never shown. */
export function QueryView<Data>({ query, skeleton = <ListSkeleton />, children }: QueryViewProps<Data>) {
  const data = 'currentData' in query ? query.currentData : query.data;
  if (data !== undefined) {
    return children(data);
  }
  return query.error && !query.isFetching ? <ErrorView error={query.error} onRetry={query.refetch} /> : skeleton;
}
