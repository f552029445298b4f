import { Chat } from "../../components/coach";
import { useCoach } from "../../hooks/useCoach";

export default function CoachScreen() {
  return <Chat coach={useCoach()} />;
}
