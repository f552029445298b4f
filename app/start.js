import { Redirect } from "expo-router";
import { useStageHome } from "../hooks/useStageHome";

export default function StartRedirect() {
  return <Redirect href={useStageHome()} />;
}
