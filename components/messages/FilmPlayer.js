import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useStyles } from "../../context/ThemeContext";
import { radius, space } from "../../src/design";
import { PlayButton } from "./PlayButton";
import { PlayPosition } from "./PlayPosition";
import { useTransport } from "./useTransport";

// What a page needs around the picture, so that Pause is in sight without scrolling.
const SURROUNDINGS_HEIGHT = 480;

function configure(player) {
  // A private message must not appear on a nearby television.
  player.allowsExternalPlayback = false;
  player.audioMixingMode = "doNotMix";
}

export function FilmPlayer({ durationSec, onEnd, onFault, startAfterSec, uri }) {
  const styles = useStyles(buildStyles);
  const { height } = useWindowDimensions();
  const player = useVideoPlayer(uri, configure);
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: false });
  const transport = useTransport(player, isPlaying, startAfterSec);

  useEventListener(player, "statusChange", ({ status }) => status === "error" && onFault());
  useEventListener(player, "playToEnd", () => {
    player.pause();
    player.seekBy(-player.currentTime);
    onEnd?.();
  });

  return (
    <View style={styles.player}>
      <View aria-hidden style={[styles.frame, { height: height - SURROUNDINGS_HEIGHT }]}>
        <VideoView
          allowsVideoFrameAnalysis={false}
          contentFit="contain"
          nativeControls={false}
          player={player}
          playsInline
          style={styles.picture}
          surfaceType="textureView"
        />
      </View>
      <View style={styles.controls}>
        <PlayButton size={72} transport={transport} />
        <View style={styles.position}>
          <PlayPosition durationSec={durationSec} transport={transport} />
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
    picture: { height: "100%", width: "100%" },
    player: { alignSelf: "stretch", gap: space.base },
    position: { flex: 1, paddingTop: space.base },
  });
}
