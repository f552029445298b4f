import { router } from "expo-router";
import { Row } from "../ui";

export function LinkRow({ href, ...props }) {
  return <Row onPress={() => router.navigate(href)} {...props} />;
}
