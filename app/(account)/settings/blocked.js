import UserCheck from "lucide-react-native/icons/user-check";
import { RestrictionCard } from "../../../components/community";
import { PagedList } from "../../../components/lists";
import { ErrorText, PageHeader, Screen, StateMessage } from "../../../components/ui";
import { useBlocks } from "../../../hooks/useBlocks";
import { t } from "../../../locales";

export default function BlockedScreen() {
  const { list, unblock } = useBlocks();
  return (
    <Screen footer={unblock.error && <ErrorText>{unblock.error}</ErrorText>} scroll={false}>
      <PagedList
        emptyState={<StateMessage icon={UserCheck} {...t("community.blocks.empty")} />}
        header={
          <PageHeader
            back
            subtitle={t("community.blocks.subtitle")}
            title={t("community.blocks.title")}
          />
        }
        list={list}
        renderItem={(block) => (
          <RestrictionCard
            disabled={unblock.busy}
            onRemove={() => unblock.run(block.id)}
            removeLabel={t("community.blocks.unblock")}
            restriction={block}
          />
        )}
      />
    </Screen>
  );
}
