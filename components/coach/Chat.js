import { useState } from "react";
import { Loading, Screen } from "../ui";
import { ChatHeader } from "./ChatHeader";
import { ChatMenu } from "./ChatMenu";
import { ChatNotice } from "./ChatNotice";
import { ChatStart } from "./ChatStart";
import { Composer } from "./Composer";
import { Thread } from "./Thread";

/** The whole chat page. `inCrisis` gives it a way back, and openers for an urge under way. */
export function Chat({ coach, inCrisis }) {
  const { clearing, composer, fault, loaded, onOpener, reconnecting, remaining, thread } = coach;
  const [menuOpen, setMenuOpen] = useState(false);
  const isEmpty = thread.exchanges.length === 0;
  const isLoading = !loaded && !fault;
  const notice = <ChatNotice fault={fault} reconnecting={reconnecting} remaining={remaining} />;

  return (
    <Screen
      footer={<Composer remaining={remaining} {...composer} />}
      scroll={isEmpty}
      tabbed={!inCrisis}
      top={<ChatHeader inCrisis={inCrisis} onMenu={() => setMenuOpen(true)} />}
    >
      {isEmpty && isLoading ? <Loading /> : null}
      {isEmpty && !isLoading ? (
        <ChatStart
          inCrisis={inCrisis}
          notice={notice}
          onOpener={fault || remaining === 0 ? null : onOpener}
        />
      ) : null}
      {isEmpty ? null : <Thread cutOff={Boolean(fault)} notice={notice} {...thread} />}
      {menuOpen ? (
        <ChatMenu clearing={clearing} onClose={() => setMenuOpen(false)} remaining={remaining} />
      ) : null}
    </Screen>
  );
}
