import { createCoachSocket, PATIENCE_MS, QUIET_MS } from "../../api/coachSocket";
import { setServerUrl } from "../../api/http";
import { FakeWebSocket } from "../../test/FakeWebSocket";

async function connectClient() {
  const onDrop = jest.fn();
  const client = createCoachSocket({
    getToken: async () => "token-1",
    onDrop,
    onFrame: jest.fn(),
    onOpen: jest.fn(),
  });
  client.wake();
  await jest.advanceTimersByTimeAsync(0);
  return { client, onDrop, socket: FakeWebSocket.getLatest() };
}

async function measureReconnectDelay() {
  const closedAt = Date.now();
  FakeWebSocket.getLatest().emitClose();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
  FakeWebSocket.install();
  setServerUrl("https://localhost");
});

afterEach(() => jest.restoreAllMocks());

test("the token is sent as a bearer header, not in the URL", async () => {
  const { socket } = await connectClient();

  expect(socket.url).toBe("wss://localhost/coach");
  expect(socket.headers).toEqual({ Authorization: "Bearer token-1" });
});

test("the reconnect delay doubles after each failed attempt", async () => {
  await connectClient();

  expect(await measureReconnectDelay()).toBe(1000);
  expect(await measureReconnectDelay()).toBe(2000);
  expect(await measureReconnectDelay()).toBe(4000);
});

test("a received frame resets the reconnect delay", async () => {
  await connectClient();
  await measureReconnectDelay();

  FakeWebSocket.getLatest().emitOpen();
  FakeWebSocket.getLatest().emitFrame({ type: "pong" });

  expect(await measureReconnectDelay()).toBe(1000);
});

test("a socket that does not answer a ping is closed", async () => {
  const { onDrop, socket } = await connectClient();
  socket.emitOpen();

  await jest.advanceTimersByTimeAsync(QUIET_MS + PATIENCE_MS);

  expect(socket).toMatchObject({ isClosed: true, sentFrames: [{ type: "ping" }] });
  expect(onDrop).toHaveBeenCalledWith(true);
});

test("closing the client cancels a pending reconnect", async () => {
  const { client, socket } = await connectClient();
  socket.emitClose();

  client.close();
  await jest.runAllTimersAsync();

  expect(FakeWebSocket.instances).toEqual([socket]);
});
