import { useLocalSearchParams, useNavigation } from "expo-router";
import { FEED_PATH, getPostPath, OWN_POSTS_PATH } from "../state/community";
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
  const replies = usePagedList(`${postPath}/replies`, [postPath, OWN_POSTS_PATH]);
  const ownPosts = usePagedList(OWN_POSTS_PATH).items ?? [];
  const error = postError ?? replies.error;

  const publishedIds = new Set(replies.items?.map((reply) => reply.id));
  const unpublishedReplies = ownPosts
    .filter(({ parentId, status }) => parentId === postId && status !== "approved")
    .filter(({ id }) => !publishedIds.has(id))
    .reverse();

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
