import { t } from "../../locales";
import { HelplineCard } from "../helplines";
import { BackButton, PageHeader, Screen } from "../ui";
import { LockedDoor } from "./LockedDoor";

/** `Breathing` is a component that runs the exercise and then calls its `onDone`. */
export function LockScreen({ Breathing, helplines, onViewChange, unlock, view }) {
  function close() {
    onViewChange(null);
  }

  if (view === "breathing") {
    return (
      <Screen top={<BackButton onPress={close} />}>
        <Breathing onDone={close} />
      </Screen>
    );
  }
  if (view === "helplines") {
    return (
      <Screen>
        <PageHeader
          back
          onBack={close}
          subtitle={t("helplines.subtitle")}
          title={t("helplines.title")}
        />
        <HelplineCard {...helplines} />
      </Screen>
    );
  }
  return <LockedDoor onViewChange={onViewChange} unlock={unlock} />;
}
