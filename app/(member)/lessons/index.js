import { Library } from "../../../components/lessons";
import { PageHeader, Screen } from "../../../components/ui";
import { useLessons } from "../../../hooks/useLessons";
import { t } from "../../../locales";

export default function LibraryScreen() {
  const { daily, finished, total } = useLessons();
  return (
    <Screen>
      <PageHeader
        back
        subtitle={t("ritual.library.count", { count: finished.length, total })}
        title={t("ritual.library.title")}
      />
      <Library daily={daily} finished={finished} total={total} />
    </Screen>
  );
}
