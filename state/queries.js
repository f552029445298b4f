import { HOUR_MS } from "@leeward/rules/time";
import { infiniteQueryOptions, QueryClient, queryOptions } from "@tanstack/react-query";
import { accountStore } from "./accountStore";
import { callServer } from "./server";

/**
 * The in-memory cache of server data. A query key is `[kind, path]`. Screens show "You're offline"
 * with a retry button, so a failed query neither pauses nor retries by itself.
 */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { gcTime: HOUR_MS, networkMode: "always", retry: false } },
});

accountStore.subscribe((state, previousState) => {
  if (state.owner !== previousState.owner) queryClient.clear();
});

export function getResourceOptions(path) {
  return queryOptions({ queryFn: () => callServer("GET", path), queryKey: ["resource", path] });
}

export function getListOptions(path) {
  const separator = path.includes("?") ? "&" : "?";
  return infiniteQueryOptions({
    getNextPageParam: (page) => page.next,
    initialPageParam: null,
    queryFn: ({ pageParam: cursor }) =>
      callServer("GET", cursor ? `${path}${separator}cursor=${cursor}` : path),
    queryKey: ["list", path],
    // FlashList fires onEndReached again only for a new `data` array, also after an unchanged refetch.
    structuralSharing: false,
  });
}

/** Refetches the queries under `pathPrefix`: the visible ones now, the others when next shown. */
export function invalidateQueries(pathPrefix) {
  return queryClient.invalidateQueries({ predicate: (query) => hasPathPrefix(query, pathPrefix) });
}

/** Like invalidateQueries, but truncates each list to its first page, so each costs one request. */
export function refreshQueries(pathPrefix) {
  queryClient.setQueriesData(
    { predicate: (query) => hasPathPrefix(query, pathPrefix), queryKey: ["list"] },
    (list) => list && { pageParams: list.pageParams.slice(0, 1), pages: list.pages.slice(0, 1) },
  );
  return invalidateQueries(pathPrefix);
}

export function refetchStaleQueries() {
  return queryClient.refetchQueries({ stale: true, type: "active" }, { cancelRefetch: false });
}

/** Removes `itemId` from each cached list under `pathPrefix`, preserving the other loaded items. */
export async function removeListItem(pathPrefix, itemId) {
  const queries = queryClient.getQueryCache().findAll({
    predicate: (query) =>
      hasPathPrefix(query, pathPrefix) && findListItem(query.queryKey[1], itemId),
    queryKey: ["list"],
  });

  for (const { queryKey } of queries) {
    // A response already in flight would restore the item.
    await queryClient.cancelQueries({ queryKey });
    const list = queryClient.setQueryData(queryKey, ({ pageParams, pages }) => ({
      pageParams,
      pages: pages.map((page) => ({
        ...page,
        items: page.items.filter(({ id }) => id !== itemId),
      })),
    }));
    // The server may have newer items, so only it can confirm that the list is empty.
    if (getListItems(list).length === 0) queryClient.resetQueries({ queryKey });
  }
}

/** The cached copy of `itemId` from the list at `path`, or undefined. */
export function findListItem(path, itemId) {
  const list = queryClient.getQueryData(getListOptions(path).queryKey);
  return getListItems(list)?.find((item) => item.id === itemId);
}

/** The items of all loaded pages, or undefined while `list` is undefined. */
export function getListItems(list) {
  return list?.pages.flatMap((page) => page.items);
}

function hasPathPrefix({ queryKey: [, path] }, pathPrefix) {
  return path.startsWith(pathPrefix);
}
