import { Chat } from "../../components/coach";
import { useCoach } from "../../hooks/useCoach";

export default function CrisisCoachScreen() {
  return <Chat coach={useCoach()} inCrisis />;
}
