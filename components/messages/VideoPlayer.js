import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius, space } from "../../src/design";
import { PlayButton } from "./PlayButton";
import { PlayPosition } from "./PlayPosition";
import { usePlayback } from "./usePlayback";

// Window height reserved for the rest of the page, so that Pause is visible without scrolling.
const RESERVED_HEIGHT = 480;

function configurePlayer(player) {
  // Messages are private, so AirPlay is disabled.
  player.allowsExternalPlayback = false;
  player.audioMixingMode = "doNotMix";
}

export function VideoPlayer({ active, durationSec, onError, startAfterSec, uri }) {
  const styles = useStyles(buildStyles);
  const { height } = useWindowDimensions();
  const player = useVideoPlayer(uri, configurePlayer);
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: false });
  const playback = usePlayback(player, { active, isPlaying, startAfterSec });

  useEventListener(player, "statusChange", ({ status }) => status === "error" && onError());
  useEventListener(player, "playToEnd", () => {
    player.pause();
    player.seekBy(-player.currentTime);
  });

  return (
    <View style={styles.player}>
      <View aria-hidden style={[styles.frame, { height: height - RESERVED_HEIGHT }]}>
        <VideoView
          allowsVideoFrameAnalysis={false}
          contentFit="contain"
          nativeControls={false}
          player={player}
          playsInline
          style={styles.video}
          surfaceType="textureView"
        />
      </View>
      <View style={styles.controls}>
        <PlayButton size={72} playback={playback} />
        <View style={styles.position}>
          <PlayPosition durationSec={durationSec} playback={playback} />
        </View>
      </View>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    controls: { alignItems: "center", flexDirection: "row", gap: space.base },
    frame: {
      backgroundColor: colors.card,
      borderRadius: radius.card,
      maxHeight: 520,
      minHeight: 150,
      overflow: "hidden",
    },
    video: { height: "100%", width: "100%" },
    player: { alignSelf: "stretch", gap: space.base },
    position: { flex: 1, paddingTop: space.base },
  });
}
