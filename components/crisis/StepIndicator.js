import { CRISIS_STEPS } from "@leeward/rules/crisisSteps";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { Meter } from "../ui";

const MIN_VISIBLE_PROGRESS = 0.2;

/** One bar per step. Bars before `stepNumber` are full, and its own is filled to `stepProgress`. */
export function StepIndicator({ stepNumber, stepProgress }) {
  const totalProgress = stepNumber - 1 + Math.max(MIN_VISIBLE_PROGRESS, stepProgress);
  return (
    <View
      accessible
      aria-label={t("crisis.position", { number: stepNumber, total: CRISIS_STEPS.length })}
      role="img"
      style={styles.row}
    >
      {CRISIS_STEPS.map((step, index) => (
        <Meter fill={totalProgress - index} key={step} style={styles.bar} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  row: { flex: 1, flexDirection: "row", gap: 6 },
});
