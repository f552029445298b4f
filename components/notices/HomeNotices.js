import { ReadyChecklist } from "../plan";
import { ErrorText } from "../ui";
import { MilestoneNotice } from "./MilestoneNotice";
import { RepeatedSlipsNotice } from "./RepeatedSlipsNotice";
import { WelcomeBackNotice } from "./WelcomeBackNotice";

export function HomeNotices({ checklist, dismissAction, notice }) {
  const onDismiss = dismissAction.run;
  return (
    <>
      {notice?.kind === "repeatedSlips" ? <RepeatedSlipsNotice onDismiss={onDismiss} /> : null}
      {notice?.kind === "welcomeBack" ? <WelcomeBackNotice onDismiss={onDismiss} /> : null}
      {notice?.kind === "milestone" ? (
        <MilestoneNotice id={notice.milestoneId} onDismiss={onDismiss} products={notice.products} />
      ) : null}
      <ErrorText>{dismissAction.error}</ErrorText>
      {checklist ? <ReadyChecklist compact {...checklist} /> : null}
    </>
  );
}
