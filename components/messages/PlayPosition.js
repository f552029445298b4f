import { StyleSheet, View } from "react-native";

import { t } from "../../locales";
import { space } from "../../src/design";
import { formatPlayTime } from "../../utils/playTime";
import { Inline, Meter, Text } from "../ui";

export function PlayPosition({ durationSec, playback: { countdownSec, positionSec } }) {
  return (
    <View style={styles.position}>
      <Meter fill={positionSec / durationSec} label={t("messages.player.position")} />
      <Inline spread>
        <Text style={styles.time} tone={countdownSec ? "sage" : "secondary"} variant="labelStrong">
          {countdownSec
            ? t("messages.player.startsIn", { seconds: countdownSec })
            : formatPlayTime(Math.min(Math.max(positionSec, 0), durationSec))}
        </Text>
        <Text style={styles.time} tone="faint" variant="label">
          {formatPlayTime(durationSec)}
        </Text>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { gap: space.sm },
  time: { fontVariant: ["tabular-nums"] },
});
