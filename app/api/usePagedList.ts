import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';

import { api, endpointDefinitions } from './api';
import type { ApiRequest } from './baseApi';
import { isTopic } from './topics';

/** The largest `limit` that the server accepts. */
export const MAX_PAGE_SIZE = 200;

interface Page {
  items: unknown[];
  nextCursor?: string | null;
}

interface ListEndpoint<Args, ListPage extends Page> {
  name: string;
  Types: { QueryArg: Args; ResultType: ListPage };
}

export interface PagedListResult<ListPage extends Page> {
  items: ListPage['items'];
  /** The loaded pages, for the fields that a list returns besides its items. */
  pages: ListPage[];
  /** True until the first page for the current arguments arrives. */
  isLoading: boolean;
  isFetching: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  error: unknown;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

function buildPageRequest(endpointName: string, args: object): ApiRequest {
  const request = endpointDefinitions.get(endpointName)?.query?.(args);
  if (!request) {
    throw new Error(`endpointName ${endpointName} is not a generated query`);
  }
  return request;
}

const { useListPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page, { endpointName: string; args: object }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
      query: ({ queryArg, pageParam }) =>
        buildPageRequest(queryArg.endpointName, { ...queryArg.args, cursor: pageParam ?? undefined }),
      providesTags: (_pages, _error, { endpointName }) => {
        const tags = endpointDefinitions.get(endpointName)?.providesTags;
        return Array.isArray(tags) ? tags.filter(isTopic) : [];
      },
    }),
  }),
});

const NO_PAGES: Page[] = [];

/** Pages through a generated `{items, nextCursor}` endpoint: `usePagedList(api.endpoints.listMembers, { search })`. */
export function usePagedList<Args extends object, ListPage extends Page>(
  endpoint: ListEndpoint<Args, ListPage>,
  args: NoInfer<Args> | SkipToken
): PagedListResult<ListPage> {
  const { currentData, error, fetchNextPage, hasNextPage, isFetching, isFetchingNextPage, isUninitialized, refetch } =
    useListPagesInfiniteQuery(args === skipToken ? skipToken : { endpointName: endpoint.name, args });
  const pages = (currentData?.pages ?? NO_PAGES) as ListPage[];
  const items = useMemo(() => pages.flatMap((page) => page.items), [pages]);

  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching) {
      void fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isFetching]);

  return {
    items,
    pages,
    isLoading: isFetching && !currentData,
    isFetching,
    isLoadingMore: isFetchingNextPage,
    hasMore: hasNextPage,
    error: isFetching ? undefined : error,
    loadMore,
    refetch: async () => (isUninitialized ? undefined : refetch()),
  };
}
