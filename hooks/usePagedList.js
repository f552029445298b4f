import { MINUTE_MS } from "@leeward/rules/time";
import { useInfiniteQuery } from "@tanstack/react-query";
import { getListItems, getListOptions, queryClient, refreshQueries } from "../state/queries";
import { useAction } from "./useAction";
import { useQuerySubscription } from "./useQuerySubscription";

const MULTI_PAGE_STALE_TIME_MS = 5 * MINUTE_MS;

/**
 * The `list` prop of a PagedList, for `GET path`. `items` is undefined until the first page loads.
 * `refresh` refetches every query under `refreshPaths`.
 */
export function usePagedList(path, refreshPaths = [path]) {
  const subscribed = useQuerySubscription();
  const query = useInfiniteQuery(
    { ...getListOptions(path), select: getListItems, staleTime: getStaleTime, subscribed },
    queryClient,
  );
  const { data, error, hasNextPage, isFetching, isFetchNextPageError } = query;

  return {
    error: isFetchNextPageError ? null : error,
    fetchNextPage: () => query.fetchNextPage(),
    hasNextPage,
    isFetching,
    items: data,
    nextPageError: isFetchNextPageError ? error : null,
    refresh: useAction(() => Promise.all(refreshPaths.map(refreshQueries))),
  };
}

// Refetching a scrolled list costs one request a page and can move its rows, so it is done less often.
function getStaleTime(query) {
  return query.state.data?.pages.length > 1 ? MULTI_PAGE_STALE_TIME_MS : 0;
}
