import { useEffect } from "react";
import { refreshHistory } from "../state/coachHistory";
import { FEED_PATH } from "../state/community";
import { getListOptions, queryClient } from "../state/queries";

/** Fetches the first page of the chat and the feed once idle, so that their tabs open with data. */
export function useTabPrefetch() {
  useEffect(() => {
    const callbackId = requestIdleCallback(prefetchTabData);
    return () => cancelIdleCallback(callbackId);
  }, []);
}

function prefetchTabData() {
  refreshHistory();
  queryClient.prefetchInfiniteQuery(getListOptions(FEED_PATH));
}
