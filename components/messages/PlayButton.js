import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";

import { useColors } from "../../context/ThemeContext";
import { t } from "../../locales";
import { radius } from "../../src/design";
import { Touchable } from "../ui";
import { Disc } from "./Disc";

export function PlayButton({ playback: { isRunning, togglePlayback }, size }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={t(isRunning ? "messages.player.pause" : "messages.player.play")}
      onPress={togglePlayback}
      style={ROUND}
    >
      <Disc fill={colors.onAccent} glyph={isRunning ? Pause : Play} size={size} />
    </Touchable>
  );
}

const ROUND = { borderRadius: radius.pill };
