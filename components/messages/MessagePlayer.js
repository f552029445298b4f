import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { t } from "../../locales";
import { Loading, Notice } from "../ui";
import { AudioPlayer } from "./AudioPlayer";
import { VideoPlayer } from "./VideoPlayer";

/**
 * Plays a `message` returned by usePlayable. With `startAfterSec`, playback starts after that
 * countdown unless the user pauses first. `active={false}` pauses both. `onError` is called when
 * the file cannot be decoded.
 */
export function MessagePlayer({ active, message, onError, startAfterSec }) {
  const [failedUri, setFailedUri] = useState(null);
  const { durationSec, fileUri, kind } = message;
  const Player = kind === "video" ? VideoPlayer : AudioPlayer;

  function handleError() {
    setFailedUri(fileUri);
    onError?.();
  }

  if (fileUri === undefined) return <Loading />;
  if (fileUri === null || fileUri === failedUri) {
    return <Notice icon={CircleAlert} tone="warning" {...t("messages.player.error")} />;
  }
  return (
    <Player
      active={active}
      durationSec={durationSec}
      key={fileUri}
      onError={handleError}
      startAfterSec={startAfterSec}
      uri={fileUri}
    />
  );
}
