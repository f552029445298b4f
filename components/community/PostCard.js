import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Trash from "lucide-react-native/icons/trash";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Card, Icon, IconButton, Text, Touchable } from "../ui";
import { Byline } from "./Byline";
import { PostStatus } from "./PostStatus";

/** A post or a reply. With `linksToThread`, a tap on its body opens its thread, if it has one. */
export const PostCard = memo(function PostCard({
  linksToThread,
  now,
  onOpenMenu,
  post,
  showsStatus,
}) {
  const threadId = linksToThread ? getThreadId(post) : null;
  const content = (
    <>
      <Text selectable={!threadId}>{post.text}</Text>
      {showsStatus ? <PostStatus reason={post.rejectReason} status={post.status} /> : null}
    </>
  );

  return (
    <Card role="article" style={styles.card}>
      <Byline now={now} post={post}>
        <IconButton
          icon={post.mine ? Trash : Ellipsis}
          label={t(post.mine ? "community.menu.delete" : "community.menu.open")}
          onPress={() => onOpenMenu(post)}
          variant="plain"
        />
      </Byline>
      {threadId ? (
        <Touchable
          onPress={() => router.navigate(`/posts/${threadId}`)}
          role="link"
          style={styles.body}
        >
          {content}
          <View style={styles.replies}>
            <Icon glyph={MessageCircle} size={16} tone="faint" />
            <Text style={styles.repliesLabel} tone="faint" variant="label">
              {post.parentId
                ? t("community.openThread")
                : t("community.replyCount", { count: post.replyCount })}
            </Text>
          </View>
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
    </Card>
  );
});

// Null for an unpublished post, and for a reply whose parent was deleted.
function getThreadId({ id, isReply, parentId, status }) {
  if (isReply) return parentId;
  return status === "approved" ? id : null;
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingBottom: space.lg },
  card: { gap: 2, paddingBottom: 0, paddingHorizontal: space.lg, paddingTop: space.md },
  replies: { alignItems: "center", flexDirection: "row", gap: 6 },
  repliesLabel: { flexShrink: 1 },
});
