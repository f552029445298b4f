import { localDayOf } from "@leeward/rules/days";
import { useState } from "react";
import { useServices } from "../context/ServicesContext";
import { runWithSystemUi } from "../state/lock";
import { deleteAllMessages, useMessages } from "../state/messages";
import { callServer } from "../state/server";
import { sync } from "../state/sync";
import { useAction } from "./useAction";
import { useClearChat } from "./useClearChat";
import { useConfirmation } from "./useConfirmation";

export function useAccountData() {
  const { recordings, sharing } = useServices();
  const [chatCleared, setChatCleared] = useState(false);

  const exportData = useAction(async () => {
    // The export is the server's copy, so the outbox has to be flushed first.
    const syncError = await sync();
    if (syncError) throw syncError;
    const accountData = await callServer("GET", "/account/export");
    const fileName = `leeward-${localDayOf(accountData.exportedAt)}.json`;
    await runWithSystemUi(() => sharing.shareJson(fileName, JSON.stringify(accountData, null, 2)));
  });

  return {
    chatCleared,
    chatDeletion: useClearChat(() => setChatCleared(true)),
    exportData,
    recordingCount: useMessages().length,
    recordingDeletion: useConfirmation(() => deleteAllMessages(recordings)),
  };
}
