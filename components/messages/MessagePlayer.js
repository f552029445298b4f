import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";

import { t } from "../../locales";
import { Loading, Notice } from "../ui";
import { FilmPlayer } from "./FilmPlayer";
import { VoicePlayer } from "./VoicePlayer";

/**
 * Plays a message from usePlayable. With `startAfterSec` it counts down and starts by itself,
 * unless paused first. `onEnd` and `onFault` say that it has played through or will not play.
 */
export function MessagePlayer({ message, onEnd, onFault, startAfterSec }) {
  const [brokenUri, setBrokenUri] = useState(null);
  const { durationSec, fileUri, kind } = message;
  const Player = kind === "video" ? FilmPlayer : VoicePlayer;

  function giveUp() {
    setBrokenUri(fileUri);
    onFault?.();
  }

  if (fileUri === undefined) return <Loading />;
  if (fileUri === null || fileUri === brokenUri) {
    return <Notice icon={CircleAlert} tone="warning" {...t("messages.player.broken")} />;
  }
  return (
    <Player
      durationSec={durationSec}
      key={fileUri}
      onEnd={onEnd}
      onFault={giveUp}
      startAfterSec={startAfterSec}
      uri={fileUri}
    />
  );
}
