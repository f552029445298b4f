import { ROUTE_STAGES } from "../constants/stages";
import { useStage } from "../state/stage";

export function useOpenRoutes() {
  const stage = useStage();
  return Object.entries(ROUTE_STAGES).map(([name, stages]) => ({
    name,
    open: stages.includes(stage),
  }));
}
