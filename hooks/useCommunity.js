import { router, useLocalSearchParams } from "expo-router";
import { FEED_PATH, OWN_POSTS_PATH } from "../state/community";
import { useCurrentMinute } from "./useCurrentMinute";
import { usePagedList } from "./usePagedList";
import { usePostMenu } from "./usePostMenu";

const LIST_PATHS = { feed: FEED_PATH, mine: OWN_POSTS_PATH };

export function useCommunity() {
  const activeTab = useLocalSearchParams().tab === "mine" ? "mine" : "feed";
  const list = usePagedList(LIST_PATHS[activeTab]);

  function selectTab(tab) {
    if (tab === activeTab) list.refresh.run();
    else router.setParams({ tab });
  }

  return { activeTab, list, menu: usePostMenu(), now: useCurrentMinute(), selectTab };
}
