import { TEXT_LIMITS } from "@leeward/rules/limits";
import { findTextFault } from "@leeward/rules/text";
import { addNetworkStateListener } from "expo-network";
import { useFocusEffect } from "expo-router";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { resendMessage, sendMessage, takeBackMessage } from "../state/coach";
import { fetchOlderHistory } from "../state/coachHistory";
import { attendChat, reconnectChat } from "../state/coachLink";
import { chatStore, draftStore, liveTextStore, setDraft } from "../state/coachStore";
import { describeFault } from "../utils/faults";
import { useAction } from "./useAction";
import { useClearChat } from "./useClearChat";
import { useCrisisWordingIndex } from "./useCrisisWordingIndex";
import { useForeground } from "./useForeground";
import { useHelplines } from "./useHelplines";
import { useToday } from "./useToday";

const OFFLINE = { code: "offline" };

/** The props of a Chat. The draft and the live text are stores, for their one reader to follow. */
export function useCoach() {
  const chat = useStore(chatStore);
  const paging = useAction(fetchOlderHistory);
  useFocusEffect(stayConnected);
  useForeground(reconnectChat);
  useCrisisWordingIndex();

  // The keyboard would cover a new helpline card, whether the wording or the model raised it.
  const { crisis: lastCrisis, id: lastId } = chat.exchanges.at(-1) ?? {};
  useEffect(() => {
    if (lastCrisis) Keyboard.dismiss();
  }, [lastCrisis, lastId]);

  return {
    deletion: useClearChat(),
    composer: {
      draftStore,
      error: chat.storageFault && describeFault(chat.storageFault),
      onChange: setDraft,
      onSend: sendDraft,
    },
    error: chat.historyFault ?? (chat.unreachable ? OFFLINE : null),
    loaded: chat.loaded,
    onOpener: sendMessage,
    reconnecting: useAction(reconnectChat),
    remaining: chat.remaining,
    thread: {
      exchanges: chat.exchanges,
      helplines: useHelplines(),
      liveId: chat.liveId,
      liveTextStore,
      onEdit: takeBackMessage,
      onResend: resendMessage,
      paging: chat.older && paging,
      today: useToday(),
    },
  };
}

// Losing the network is checked as well as regaining it, so that "offline" shows at once.
function stayConnected() {
  const leave = attendChat();
  const network = addNetworkStateListener(reconnectChat);
  return () => {
    network.remove();
    leave();
  };
}

function sendDraft() {
  const draft = draftStore.getState();
  if (findTextFault(draft, TEXT_LIMITS.coachMessage)) return;
  sendMessage(draft);
  setDraft("");
}
