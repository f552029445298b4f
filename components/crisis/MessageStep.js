import { t } from "../../locales";
import { MessagePlayer } from "../messages/MessagePlayer";
import { Text } from "../ui";
import { CenteredContent } from "./CenteredContent";
import { CrisisLayout } from "./CrisisLayout";

// Long enough to pause a private message before it plays in public.
const AUTOPLAY_DELAY_SEC = 3;

export function MessageStep({ active, layout, message, onPlaybackError }) {
  return (
    <CrisisLayout {...layout}>
      {message ? (
        <CenteredContent>
          <Text centered heading={1} tone="sage" variant="eyebrow">
            {t("crisis.message.title")}
          </Text>
          {/* One line, so that Pause stays in the viewport with large text. */}
          <Text centered numberOfLines={1} variant="figure">
            {message.title}
          </Text>
          <MessagePlayer
            active={active}
            message={message}
            onError={onPlaybackError}
            startAfterSec={AUTOPLAY_DELAY_SEC}
          />
        </CenteredContent>
      ) : null}
    </CrisisLayout>
  );
}
