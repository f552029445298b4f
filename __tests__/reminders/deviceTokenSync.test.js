import { request } from "../../api/http";
import { accountStore } from "../../state/accountStore";
import { DEVICE, deviceStore } from "../../state/deviceStore";
import { createPostNoticeKeeper } from "../../state/postNotices";
import { callServer } from "../../state/server";

jest.mock("../../api/http");
jest.mock("../../state/server");

const DEVICE_TOKEN = { platform: "ios", token: "first-token" };

let push;
let syncDeviceToken;

beforeEach(async () => {
  callServer.mockReset();
  request.mockReset();
  push = { register: jest.fn(async () => DEVICE_TOKEN) };
  syncDeviceToken = createPostNoticeKeeper(push);

  await accountStore.open("member");
  await deviceStore.open(DEVICE);
  await deviceStore.save(() => ({ pushRegistration: null, session: { accountId: "member" } }));
});

test("the token is sent once per launch", async () => {
  await syncDeviceToken("member");
  await syncDeviceToken("member");
  expect(callServer.mock.calls).toEqual([["PUT", "/device-tokens", DEVICE_TOKEN]]);
});

test("nothing is sent when the device has no token", async () => {
  push.register.mockResolvedValue(null);
  await syncDeviceToken("member");
  expect(callServer).not.toHaveBeenCalled();
});

test("a failed registration is retried", async () => {
  callServer.mockRejectedValueOnce(new Error("offline"));
  await expect(syncDeviceToken("member")).rejects.toThrow("offline");

  await syncDeviceToken("member");
  expect(callServer).toHaveBeenNthCalledWith(2, "PUT", "/device-tokens", DEVICE_TOKEN);
});

test("a rotated token replaces the previous one", async () => {
  await syncDeviceToken("member");
  const rotatedToken = { platform: "ios", token: "second-token" };
  push.register.mockResolvedValue(rotatedToken);
  callServer.mockClear();

  await syncDeviceToken("member");
  expect(callServer.mock.calls).toEqual([
    ["DELETE", "/device-tokens", DEVICE_TOKEN],
    ["PUT", "/device-tokens", rotatedToken],
  ]);
});

test("a failed deletion is retried after a restart", async () => {
  await syncDeviceToken("member");
  callServer.mockRejectedValueOnce(new Error("offline"));
  await expect(syncDeviceToken(null)).rejects.toThrow("offline");
  callServer.mockClear();

  const syncAfterRestart = createPostNoticeKeeper(push);
  await syncAfterRestart(null);
  expect(callServer.mock.calls).toEqual([["DELETE", "/device-tokens", DEVICE_TOKEN]]);
});

test.each([
  ["sign-out", null],
  ["session expiry", { accountId: "member", expired: true }],
])("after %s the token is released without a bearer token", async (_, session) => {
  await syncDeviceToken("member");
  await deviceStore.save(() => ({ session }));

  await syncDeviceToken(null);
  expect(request.mock.calls).toEqual([
    ["POST", "/device-tokens/release", { body: { token: DEVICE_TOKEN.token } }],
  ]);
});
