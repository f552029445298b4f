import { useEventListener } from "expo";
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { PLAYBACK_AUDIO_MODE } from "../../constants/audioMode";
import { space } from "../../src/design";
import { Halo } from "./Halo";
import { PlayButton } from "./PlayButton";
import { PlayPosition } from "./PlayPosition";
import { useTransport } from "./useTransport";

export function VoicePlayer({ durationSec, onEnd, onFault, startAfterSec, uri }) {
  const player = useAudioPlayer({ uri });
  const { playing } = useAudioPlayerStatus(player);
  const transport = useTransport(player, playing, startAfterSec);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    // If this is refused, the message still plays wherever the ringer is on.
    setAudioModeAsync(PLAYBACK_AUDIO_MODE).catch(() => {});
  }, []);

  useEventListener(player, "playbackStatusUpdate", ({ didJustFinish, error }) => {
    if (error) onFault();
    if (!didJustFinish) return;
    player.pause();
    player.seekTo(0);
    onEnd?.();
  });

  return (
    <View style={styles.player}>
      <Halo swell={playing ? 1 : 0}>
        <PlayButton size={96} transport={transport} />
      </Halo>
      <PlayPosition durationSec={durationSec} transport={transport} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { alignSelf: "stretch", gap: space.xl },
});
