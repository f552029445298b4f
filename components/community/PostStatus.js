import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import EyeOff from "lucide-react-native/icons/eye-off";
import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { Inline, Pill, Text } from "../ui";

const PILL_PROPS = {
  approved: { icon: Check, tone: "sage" },
  pending: { icon: Clock, tone: "secondary" },
  rejected: { icon: EyeOff, tone: "warning" },
  removed: { icon: EyeOff, tone: "warning" },
};

export function PostStatus({ reason, status }) {
  return (
    <Inline>
      <Pill label={t(`community.statuses.${status}`)} {...PILL_PROPS[status]} />
      {reason ? (
        <Text style={styles.reason} tone="secondary" variant="label">
          {t("community.reason", { reason })}
        </Text>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({ reason: { width: "100%" } });
