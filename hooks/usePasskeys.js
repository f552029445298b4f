import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { runWithSystemUi } from "../state/lock";
import { callServer } from "../state/server";
import { explainWith } from "../utils/faults";
import { useAction } from "./useAction";
import { useReconnect } from "./useReconnect";

/** `items` is null until the list has loaded, and `add` is null on a phone without passkeys. */
export function usePasskeys() {
  const { passkeys } = useServices();
  const [items, setItems] = useState(null);
  const [fault, setFault] = useState(null);
  const [removingId, setRemovingId] = useState(null);

  useEffect(() => {
    if (!fault) callServer("GET", "/auth/passkeys").then((list) => setItems(list.items), setFault);
  }, [fault]);

  function retry() {
    setFault(null);
  }
  useReconnect(retry);

  const add = useAction(async () => {
    const options = await callServer("POST", "/auth/passkey/register-options");
    const response = await runWithSystemUi(() => passkeys.create(options)).catch(
      explainWith("settings.passkeys.notAdded"),
    );
    if (!response) return;
    const added = await callServer("POST", "/auth/passkey/register", { response });
    setItems((known) => [...known, added]);
  });

  const remove = useAction(async () => {
    await callServer("DELETE", `/auth/passkeys/${removingId}`);
    setItems((known) => known.filter(({ id }) => id !== removingId));
    setRemovingId(null);
  });

  return {
    add: passkeys?.isSupported() ? add : null,
    askToRemove(id) {
      add.clearError();
      remove.clearError();
      setRemovingId(id);
    },
    fault,
    items,
    removal: removingId && { action: remove, onCancel: () => setRemovingId(null) },
    retry,
  };
}
