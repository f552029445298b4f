import { useState } from "react";
import { Keyboard } from "react-native";
import { Loading, Screen } from "../ui";
import { ChatHeader } from "./ChatHeader";
import { ChatMenu } from "./ChatMenu";
import { ChatNotice } from "./ChatNotice";
import { ChatStart } from "./ChatStart";
import { Composer } from "./Composer";
import { Thread } from "./Thread";

/** The whole chat page. `inCrisis` gives it a way back, and openers for an urge under way. */
export function Chat({ coach, inCrisis }) {
  const { deletion, composer, error, loaded, onOpener, reconnecting, remaining, thread } = coach;
  const [menuOpen, setMenuOpen] = useState(false);
  const isEmpty = thread.exchanges.length === 0;
  const isLoading = !loaded && !error;
  // "Your coach will be back tomorrow" must not be the answer to crisis wording.
  const showsCapNotice = remaining === 0 && !thread.exchanges.at(-1)?.crisis;
  const notice = <ChatNotice error={error} isCapped={showsCapNotice} reconnecting={reconnecting} />;

  // The sheet mounts after the keyboard's show event, so it would not avoid an open keyboard.
  function openMenu() {
    Keyboard.dismiss();
    setMenuOpen(true);
  }

  return (
    <Screen
      footer={<Composer remaining={remaining} {...composer} />}
      scroll={isEmpty}
      tabbed={!inCrisis}
      top={<ChatHeader inCrisis={inCrisis} onMenu={openMenu} />}
    >
      {isEmpty && isLoading ? <Loading /> : null}
      {isEmpty && !isLoading ? (
        <ChatStart
          inCrisis={inCrisis}
          notice={notice}
          onOpener={error || remaining === 0 ? null : onOpener}
        />
      ) : null}
      {isEmpty ? null : <Thread isOffline={Boolean(error)} notice={notice} {...thread} />}
      {menuOpen ? (
        <ChatMenu deletion={deletion} onClose={() => setMenuOpen(false)} remaining={remaining} />
      ) : null}
    </Screen>
  );
}
