import { useServices } from "../context/ServicesContext";
import { runWithSystemUi } from "../state/lock";
import { invalidateQueries } from "../state/queries";
import { callServer } from "../state/server";
import { explainWith } from "../utils/faults";
import { useAction } from "./useAction";
import { useConfirmation } from "./useConfirmation";
import { useServerResource } from "./useServerResource";

const PASSKEYS_PATH = "/auth/passkeys";

/** `items` is undefined until the list has loaded. `addPasskey` is null where it is unsupported. */
export function usePasskeys() {
  const { passkeys } = useServices();
  const { data, error, refetch } = useServerResource(PASSKEYS_PATH);

  const addPasskey = useAction(async () => {
    const options = await callServer("POST", "/auth/passkey/register-options");
    const response = await runWithSystemUi(() => passkeys.create(options)).catch(
      explainWith("settings.passkeys.notAdded"),
    );
    if (!response) return;
    await callServer("POST", "/auth/passkey/register", { response });
    await invalidateQueries(PASSKEYS_PATH);
  });

  const removal = useConfirmation(async (id) => {
    await callServer("DELETE", `${PASSKEYS_PATH}/${id}`);
    await invalidateQueries(PASSKEYS_PATH);
  });

  return {
    addPasskey: passkeys?.isSupported() ? addPasskey : null,
    confirmRemoval(id) {
      addPasskey.clearError();
      removal.openDialog(id);
    },
    // After a failed refetch, the cached list could omit a passkey that signs in.
    items: error ? undefined : data?.items,
    loadError: error,
    reloadList: () => refetch(),
    removalDialog: removal.dialog,
  };
}
