import { useLocalSearchParams, useNavigation } from "expo-router";
import { FEED_PATH, getPostPath } from "../state/community";
import { findListItem } from "../state/queries";
import { goBack } from "../utils/navigation";
import { useCurrentMinute } from "./useCurrentMinute";
import { usePagedList } from "./usePagedList";
import { usePostMenu } from "./usePostMenu";
import { useServerResource } from "./useServerResource";

// A malformed id in a link gives `invalid_input`.
const MISSING_POST_CODES = ["invalid_input", "not_found"];

export function useThread() {
  const { id: postId } = useLocalSearchParams();
  const navigation = useNavigation();
  const postPath = getPostPath(postId);
  const { data: post, error: postError } = useServerResource(postPath, {
    placeholderData: () => findListItem(FEED_PATH, postId),
  });
  const replies = usePagedList(`${postPath}/replies`, [postPath]);
  const ownReplies = usePagedList(`${postPath}/unpublished-replies`).items ?? [];
  const error = postError ?? replies.error;

  // A reply approved between the two responses is in both lists.
  const publishedIds = new Set(replies.items?.map((reply) => reply.id));
  const unpublishedReplies = ownReplies.filter(({ id }) => !publishedIds.has(id));

  const menu = usePostMenu((removedPost) => {
    if (removedPost.id === postId && navigation.isFocused()) goBack();
  });

  return {
    isMissing: MISSING_POST_CODES.includes(error?.code),
    list: { ...replies, error },
    menu,
    now: useCurrentMinute(),
    post,
    unpublishedReplies,
  };
}
