import { MAX_RECORDING_SECONDS } from "@leeward/rules/limits";
import { SECOND_MS } from "@leeward/rules/time";
import { useKeepAwake } from "expo-keep-awake";
import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import { StyleSheet, View } from "react-native";

import { t } from "../../locales";
import { space } from "../../src/design";
import { formatPlayTime } from "../../utils/playTime";
import { Button, Inline, Meter, Screen, Text } from "../ui";
import { Disc } from "./Disc";
import { Halo } from "./Halo";
import { Prompts } from "./Prompts";

/** An audio recording in progress. `level` is the input level, from 0 to 1. */
export function RecordingPage({ durationMs, level, onStop }) {
  const elapsedSec = durationMs / SECOND_MS;
  // Auto-lock would move the app to the background, which stops the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen footer={<Button icon={Square} label={t("messages.record.stop")} onPress={onStop} />}>
      <Text heading={1} tone="sage" variant="eyebrow">
        {t("messages.record.running")}
      </Text>
      <Inline accessible role="timer" style={styles.timer}>
        <Text style={styles.elapsed} variant="hero">
          {formatPlayTime(elapsedSec)}
        </Text>
        <Text tone="secondary">
          {t("messages.record.limit", { limit: formatPlayTime(MAX_RECORDING_SECONDS) })}
        </Text>
      </Inline>
      <Meter fill={elapsedSec / MAX_RECORDING_SECONDS} />
      <View style={styles.levelIndicator}>
        <Halo swell={level}>
          <Disc glyph={Mic} size={96} />
        </Halo>
      </View>
      <Prompts />
    </Screen>
  );
}

const styles = StyleSheet.create({
  elapsed: { fontVariant: ["tabular-nums"] },
  levelIndicator: { flexGrow: 1, justifyContent: "center", paddingTop: space.sm },
  timer: { alignItems: "baseline" },
});
