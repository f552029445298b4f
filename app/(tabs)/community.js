import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { PostCard, PostMenu } from "../../components/community";
import { PagedList } from "../../components/lists";
import { Button, PageHeader, Screen, Segmented, StateMessage } from "../../components/ui";
import { useCommunity } from "../../hooks/useCommunity";
import { t } from "../../locales";

export default function CommunityScreen() {
  const { activeTab, list, menu, now, selectTab } = useCommunity();
  const tabs = ["feed", "mine"].map((value) => ({ label: t(`community.tabs.${value}`), value }));
  return (
    <Screen scroll={false} tabbed>
      <PagedList
        emptyState={
          <StateMessage
            actionLabel={t("community.writePost")}
            icon={Users}
            onAction={openComposer}
            {...t(`community.empty.${activeTab}`)}
          />
        }
        header={
          <>
            <PageHeader
              action={
                <Button compact icon={Plus} label={t("community.share")} onPress={openComposer} />
              }
              title={t("community.title")}
            />
            <Segmented onChange={selectTab} options={tabs} value={activeTab} />
          </>
        }
        list={list}
        renderItem={(post) => (
          <PostCard
            linksToThread
            now={now}
            onOpenMenu={menu.openMenu}
            post={post}
            showsStatus={activeTab === "mine"}
          />
        )}
      />
      <PostMenu {...menu} />
    </Screen>
  );
}

function openComposer() {
  router.navigate("/compose");
}
