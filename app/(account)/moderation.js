import ShieldCheck from "lucide-react-native/icons/shield-check";
import { RestrictionCard } from "../../components/community";
import { PagedList } from "../../components/lists";
import { ModerationDialog, QueueCard, QueueTabs } from "../../components/moderation";
import { ErrorText, PageHeader, Screen, StateMessage } from "../../components/ui";
import { useModeration } from "../../hooks/useModeration";
import { t } from "../../locales";

export default function ModerationScreen() {
  const {
    activeTab,
    counts,
    dialog,
    error,
    isForbidden,
    list,
    now,
    openDialog,
    rowAction,
    selectTab,
  } = useModeration();
  const pageHeader = <PageHeader back title={t("moderation.title")} />;

  function renderBar(bar) {
    return (
      <RestrictionCard
        disabled={rowAction.busy}
        onRemove={() => rowAction.run(bar, "unbar")}
        removeLabel={t("moderation.actions.unbar")}
        restriction={bar}
      />
    );
  }

  function renderQueueItem(item) {
    return (
      <QueueCard
        disabled={rowAction.busy}
        item={item}
        now={now}
        onDecide={rowAction.run}
        onOpenDialog={openDialog}
      />
    );
  }

  if (isForbidden) {
    return (
      <Screen>
        {pageHeader}
        <StateMessage icon={ShieldCheck} {...t("moderation.forbidden")} />
      </Screen>
    );
  }

  return (
    <Screen footer={error && <ErrorText>{error}</ErrorText>} scroll={false}>
      <PagedList
        emptyState={
          <StateMessage
            actionLabel={t("moderation.refresh")}
            busy={list.refresh.busy}
            icon={ShieldCheck}
            onAction={list.refresh.run}
            {...t(`moderation.empty.${activeTab}`)}
          />
        }
        header={
          <>
            {pageHeader}
            <QueueTabs activeTab={activeTab} counts={counts} onSelect={selectTab} />
          </>
        }
        list={list}
        renderItem={activeTab === "barred" ? renderBar : renderQueueItem}
      />
      <ModerationDialog {...dialog} />
    </Screen>
  );
}
