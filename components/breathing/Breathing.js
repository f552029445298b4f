import { BREATHS } from "@leeward/rules/breathing";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Text } from "../ui";
import { BreathingCircle } from "./BreathingCircle";

/** Fills a Screen with the circle, its words and the safety note. It takes `useBreathing()`. */
export function Breathing({ breath, phase, secondsLeft, startedAt }) {
  return (
    <View style={styles.page}>
      <View style={styles.middle}>
        <BreathingCircle secondsLeft={secondsLeft} startedAt={startedAt} />
        <View style={styles.gap} />
        <Text centered heading={1} variant="title">
          {t(`crisis.breathing.${phase}`)}
        </Text>
        <Text centered tone="secondary">
          {t("crisis.breathing.count", { breath, total: BREATHS })}
        </Text>
        <View style={styles.gap} />
        <Text centered style={styles.framing} tone="secondary">
          {t("crisis.breathing.framing")}
        </Text>
      </View>
      <Text centered tone="faint" variant="label">
        {t("crisis.breathing.safety")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  framing: { maxWidth: 290 },
  gap: { flexGrow: 1, maxHeight: space.xl, minHeight: space.sm },
  middle: { alignItems: "center", flexGrow: 1, justifyContent: "center" },
  page: { flexGrow: 1, gap: space.md },
});
