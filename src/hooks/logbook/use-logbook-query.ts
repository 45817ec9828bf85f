import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useLogbook } from '@/context/logbook';
import type { OperationContext } from '@/operations/context';

interface QueryOptions {
  isEnabled?: boolean;
  /** Shows the previous key's result while the next one loads, as when a filter changes. */
  keepsPreviousData?: boolean;
}

function useSharedOptions({ isEnabled = true, keepsPreviousData = false }: QueryOptions) {
  // A screen behind another one reloads when it is shown again, not on every write.
  const isFocused = useIsFocused();
  return {
    enabled: isEnabled && isFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

/** Loads data for a screen. `queryKey` holds every input of `load`, which never resolves to undefined. */
export function useLogbookQuery<Data>(
  queryKey: QueryKey,
  load: (context: OperationContext) => Promise<Data>,
  options: QueryOptions = {},
) {
  const context = useLogbook();
  return useQuery<Data>({ queryKey, queryFn: () => load(context), ...useSharedOptions(options) });
}

/** Loads a list page by page. The first page has the cursor null, and the last has `nextCursor` null. */
export function useLogbookPages<Cursor, Page extends { nextCursor: Cursor | null }>(
  queryKey: QueryKey,
  loadPage: (context: OperationContext, cursor: Cursor | null) => Promise<Page>,
  options: QueryOptions = {},
) {
  const context = useLogbook();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(context, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page: Page) => page.nextCursor,
    ...useSharedOptions(options),
  });

  function loadNextPage() {
    // A fetched page marks all pages fresh, which would skip a pending or running reload after a write.
    if (query.hasNextPage && query.isEnabled && !query.isFetching) void query.fetchNextPage();
  }
  return { ...query, loadNextPage };
}
