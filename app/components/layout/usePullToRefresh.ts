import { useState } from 'react';

/** Shows the spinner until `refresh` settles, and only for a pull, not for a background refetch. */
export function usePullToRefresh(refresh?: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) {
    return undefined;
  }
  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };
  return { refreshing, onRefresh };
}
