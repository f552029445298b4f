import { router } from "expo-router";
import { memo } from "react";
import { IconCard } from "../ui";

/** Takes only plain values, so a tick of the clock leaves it alone unless its words change. */
export const LinkCard = memo(function LinkCard({ href, ...card }) {
  return <IconCard onPress={() => router.navigate(href)} {...card} />;
});
