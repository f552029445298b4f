import { STAGE_HOMES } from "../constants/stages";
import { useStage } from "../state/stage";

export function useStageHome() {
  return STAGE_HOMES[useStage()];
}
