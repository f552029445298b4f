import { IfThenList } from "./IfThenList";
import { ReadyChecklist } from "./ReadyChecklist";
import { ReasonsSection } from "./ReasonsSection";
import { TestResultSection } from "./TestResultSection";

export function PlanView({ checklist, ifThen, latestResult, previousResult, reasons }) {
  return (
    <>
      {checklist ? <ReadyChecklist {...checklist} /> : null}
      <ReasonsSection reasons={reasons} />
      <IfThenList chartTriggers={latestResult?.triggers ?? []} ifThen={ifThen} />
      <TestResultSection latestResult={latestResult} previousResult={previousResult} />
    </>
  );
}
