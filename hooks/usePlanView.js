import { useSynced } from "../state/synced";
import { useReadyChecklist } from "./useReadyChecklist";

export function usePlanView() {
  const { ifThen, reasons } = useSynced("plan");
  const testResults = useSynced("testResults");
  return {
    checklist: useReadyChecklist(),
    ifThen,
    latestResult: testResults.at(-1),
    previousResult: testResults.at(-2),
    reasons,
  };
}
