import { openURL } from "expo-linking";
import { router } from "expo-router";
import { Platform } from "react-native";
import { useServices } from "../context/ServicesContext";
import { t } from "../locales";
import { deleteAccount } from "../state/deletion";
import { signOut } from "../state/session";
import { ExplainedError, explainWith } from "../utils/faults";
import { useAction } from "./useAction";

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

export function useAccountActions() {
  const services = useServices();
  return {
    deleteAccount: useAction(async () => {
      const outcome = await deleteAccount(services).catch(({ code }) =>
        code === "offline" ? "offline" : "refused",
      );
      if (outcome !== "deleted") throw new ExplainedError(t(`settings.deletion.${outcome}`));
      router.replace("/start");
    }),
    openStore: useAction(() =>
      openURL(STORE_SUBSCRIPTIONS_URL).catch(explainWith("settings.subscription.cannotOpen")),
    ),
    signOut: useAction(async () => {
      await services.sharing.discardCopies();
      await signOut();
    }),
  };
}
