import { create } from "zustand";
import { request, setServerUrl } from "../api/http";
import { accountStore, currentAccountId, GUEST } from "./accountStore";
import { forgetToken, keepToken, readToken, setTokenService } from "./credentials";
import { DEVICE, deviceStore } from "./deviceStore";
import { sync } from "./sync";

/** "opening", "open", or "unreadable" when the phone's storage could not be read. */
export const useLaunch = create(() => ({ status: "opening" }));

/** Opens what is stored on the phone. It never waits for the network. */
export async function launch({ serverUrl, sessionToken }) {
  setServerUrl(serverUrl);
  setTokenService(sessionToken);
  try {
    await deviceStore.open(DEVICE);
    await accountStore.open(deviceStore.getState().records.session?.accountId ?? GUEST);
    useLaunch.setState({ status: "open" });
  } catch {
    useLaunch.setState({ status: "unreadable" });
  }
}

export async function beginSession({ account, token }) {
  await keepToken(account.id, token);
  await accountStore.open(account.id);
  await deviceStore.save(() => ({ session: { accountId: account.id } }));
  sync();
}

/** Works offline. The account's data stays on the phone, unseen, for its owner's return. */
export async function signOut() {
  // Android's Keystore can fail to decrypt `token` permanently, and only a new sign-in replaces it.
  const token = await readToken(currentAccountId()).catch(() => null);
  await endSession();
  // If the server cannot be told, the token is gone from the phone and expires by itself.
  request("POST", "/auth/sign-out", { token }).catch(() => {});
}

/** Signs out and erases all that is stored here for an account that the server has deleted. */
export async function eraseAccountFromPhone() {
  const accountId = currentAccountId();
  await endSession();
  await accountStore.erase(accountId);
}

async function endSession() {
  await deviceStore.save(() => ({ session: null }));
  await accountStore.open(GUEST);
  await forgetToken();
}
