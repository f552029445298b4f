import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { PostCard, PostMenu } from "../../../components/community";
import { PagedList } from "../../../components/lists";
import { Block, Button, PageHeader, Screen, StateMessage } from "../../../components/ui";
import { useThread } from "../../../hooks/useThread";
import { t } from "../../../locales";

export default function ThreadScreen() {
  const { isMissing, list, menu, now, post, unpublishedReplies } = useThread();
  const strings = t("community.thread");
  const pageHeader = <PageHeader back title={strings.title} />;
  const cardProps = { now, onOpenMenu: menu.openMenu };
  const acceptsReplies = post?.status === "approved" && !post.isReply;

  if (isMissing) {
    return (
      <Screen>
        {pageHeader}
        <StateMessage
          icon={MessageCircle}
          onAction={() => router.dismissTo("/community")}
          {...strings.missing}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        acceptsReplies && (
          <Button
            label={strings.writeReply}
            onPress={() => router.navigate(`/compose?parentId=${post.id}`)}
          />
        )
      }
      scroll={false}
    >
      <PagedList
        emptyState={
          unpublishedReplies.length === 0 && (
            <StateMessage icon={MessageCircle} {...t("community.empty.replies")} />
          )
        }
        footer={unpublishedReplies.map((reply) => (
          <PostCard key={reply.id} post={reply} showsStatus {...cardProps} />
        ))}
        header={
          <>
            {pageHeader}
            {post ? (
              <>
                <PostCard post={post} showsStatus={post.status !== "approved"} {...cardProps} />
                <Block title={strings.replies} />
              </>
            ) : null}
          </>
        }
        list={list}
        renderItem={(reply) => <PostCard post={reply} {...cardProps} />}
      />
      <PostMenu {...menu} />
    </Screen>
  );
}
