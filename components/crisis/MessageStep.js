import { t } from "../../locales";
import { MessagePlayer } from "../messages/MessagePlayer";
import { PageHeader } from "../ui";
import { CenteredContent } from "./CenteredContent";
import { CrisisLayout } from "./CrisisLayout";

// Long enough to pause a private message before it plays in public.
const AUTOPLAY_DELAY_SEC = 3;

export function MessageStep({ active, layout, message, onPlaybackError }) {
  return (
    <CrisisLayout {...layout}>
      <PageHeader subtitle={message?.title} title={t("crisis.message.title")} />
      {message ? (
        <CenteredContent>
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
