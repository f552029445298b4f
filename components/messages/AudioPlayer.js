import { useEventListener } from "expo";
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { PLAYBACK_AUDIO_MODE } from "../../constants/audioMode";
import { t } from "../../locales";
import { space } from "../../src/design";
import { ErrorText } from "../ui";
import { Halo } from "./Halo";
import { PlayButton } from "./PlayButton";
import { PlayPosition } from "./PlayPosition";
import { usePlayback } from "./usePlayback";

export function AudioPlayer({ active, durationSec, onError, startAfterSec, uri }) {
  const player = useAudioPlayer({ uri });
  const { playing: isPlaying } = useAudioPlayerStatus(player);
  const playback = usePlayback(player, { active, isPlaying, startAfterSec });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    // If this rejects, playback still works outside silent mode.
    setAudioModeAsync(PLAYBACK_AUDIO_MODE).catch(() => {});
  }, []);

  useEventListener(player, "playbackStatusUpdate", ({ didJustFinish, error }) => {
    if (error) onError();
    if (!didJustFinish) return;
    player.pause();
    player.seekTo(0);
  });

  return (
    <View style={styles.player}>
      <Halo swell={isPlaying ? 1 : 0}>
        <PlayButton size={96} playback={playback} />
      </Halo>
      <PlayPosition durationSec={durationSec} playback={playback} />
      <ErrorText>{playback.hasStartError ? t("messages.player.startError") : null}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { alignSelf: "stretch", gap: space.xl },
});
