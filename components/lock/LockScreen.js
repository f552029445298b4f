import { t } from "../../locales";
import { HelplineCard } from "../helplines";
import { BackButton, PageHeader, Screen } from "../ui";
import { UnlockPrompt } from "./UnlockPrompt";

/** `Breathing` is a component that runs the exercise and then calls its `onDone`. */
export function LockScreen({ Breathing, helplines, onViewChange, unlock, view }) {
  function closeView() {
    onViewChange(null);
  }

  if (view === "breathing") {
    return (
      <Screen top={<BackButton onPress={closeView} />}>
        <Breathing onDone={closeView} />
      </Screen>
    );
  }
  if (view === "helplines") {
    return (
      <Screen>
        <PageHeader
          back
          onBack={closeView}
          subtitle={t("helplines.subtitle")}
          title={t("helplines.title")}
        />
        <HelplineCard {...helplines} />
      </Screen>
    );
  }
  return <UnlockPrompt onViewChange={onViewChange} unlock={unlock} />;
}
