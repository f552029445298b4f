import { request } from "../api/http";
import { takeTurns } from "../utils/takeTurns";
import { currentAccountId } from "./accountStore";
import { DEVICE, deviceStore } from "./deviceStore";
import { callServer } from "./server";

/**
 * Gives `subscribe(accountId)`, after which the server holds this phone's push token for that
 * account, or for none if it is null. What the server may hold is noted on the phone and outlives
 * sign-out, so a call that could not get through is made good by the next.
 */
export function createPostNoticeKeeper(push) {
  let confirmed = false;

  return takeTurns(async (accountId) => {
    const device = accountId && (await push.register());
    const noted = deviceStore.getState().records.pushRegistration;

    if (noted && (noted.accountId !== accountId || (device && device.token !== noted.token))) {
      confirmed = false;
      await withdraw(noted);
      await note(null);
    }
    if (device && !confirmed) {
      // Noted first, because the server may store the token even if its reply is lost.
      await note({ ...device, accountId });
      if (accountId !== currentAccountId()) return;
      await callServer("PUT", "/device-tokens", device);
      confirmed = true;
    }
  });
}

function withdraw({ accountId, platform, token }) {
  const { session } = deviceStore.getState().records;
  return session?.accountId === accountId && !session.expired
    ? callServer("DELETE", "/device-tokens", { platform, token })
    : request("POST", "/device-tokens/release", { body: { token } });
}

function note(pushRegistration) {
  return deviceStore.save(() => ({ pushRegistration }), DEVICE);
}
