import { EMPTY_PLAN } from "@leeward/rules/plan";
import { loadStateModules } from "./stateModules";

const NEVER = new Promise(() => {});

/**
 * The app's real session, outbox, storage and HTTP code, over a disk and a server in memory.
 * `nextDiskFault()` and `nextNetworkFault()` say what goes wrong with each operation.
 */
export function simulatePhone({ nextDiskFault = () => false, nextNetworkFault = () => null } = {}) {
  const disk = new Map();
  const server = { rows: {}, tokens: new Map() };
  let keychain = null;
  let life = 0;
  let serial = 0;

  // Whatever an app was doing when it was killed never finishes.
  function whileAlive(operation) {
    const born = life;
    return async (...args) => {
      await null;
      if (born !== life) return NEVER;
      const result = operation(...args);
      await null;
      return born === life ? result : NEVER;
    };
  }

  function onDisk(operation) {
    return whileAlive((...args) => {
      if (nextDiskFault()) throw new Error("disk fault");
      return operation(...args);
    });
  }

  function answer(url, { body, headers }) {
    const fault = nextNetworkFault();
    const token = headers.Authorization?.replace("Bearer ", "");
    if (fault === "lostRequest") throw new TypeError("Network request failed");
    if (fault === "portal") return { json: () => JSON.parse("<html>"), status: 200 };
    if (fault === 401) server.tokens.delete(token);
    if (!server.tokens.has(token)) return reply(401, { error: { code: "unauthorized" } });
    if (typeof fault === "number") return reply(fault, { error: { code: "refused" } });
    const accepted = serve(server.tokens.get(token), new URL(url), body && JSON.parse(body));
    if (fault === "lostReply") throw new TypeError("Network request failed");
    return reply(200, accepted);
  }

  function serve(accountId, { pathname, searchParams }, body) {
    const rows = (server.rows[accountId] ??= []);
    if (pathname === "/slips" && !rows.some(({ id }) => id === body.id)) rows.push(body);
    return {
      account: { id: accountId },
      attempts: [],
      crisisSessions: [],
      cursor: String(rows.length),
      entitlement: { status: "expired" },
      plan: EMPTY_PLAN,
      profile: { products: [], quitAt: null },
      rituals: [],
      slips: rows.slice(Number(searchParams.get("cursor"))),
      testResults: [],
    };
  }

  /** Terminates the running app and returns a new instance that has not been launched. */
  function restart() {
    life += 1;
    jest.clearAllTimers();
    const storage = {
      getAllKeys: onDisk(() => [...disk.keys()]),
      multiGet: onDisk((keys) => keys.map((key) => [key, disk.get(key)])),
      setItem: onDisk((key, text) => void disk.set(key, text)),
    };
    global.fetch = whileAlive(answer);
    const sessionToken = {
      clear: onDisk(() => void (keychain = null)),
      read: onDisk(() => keychain),
      write: onDisk((text) => void (keychain = text)),
    };

    const modules = loadStateModules({
      "@react-native-async-storage/async-storage": storage,
      "expo-crypto": { randomUUID: () => `id-${(serial += 1)}` },
    });
    const { accountStore, beginSession, currentAccountId, deviceStore, launch } = modules;
    return {
      commit: modules.commit,
      launch: () => launch({ serverUrl: "http://localhost", sessionToken }),
      readSynced: modules.readSynced,
      records: () => accountStore.getState().records,
      signedInAs() {
        const { session } = deviceStore.getState().records;
        return session?.accountId === currentAccountId() ? session.accountId : null;
      },
      signIn(id) {
        const token = `token-${(serial += 1)}`;
        server.tokens.set(token, id);
        return beginSession({ account: { id }, token });
      },
      signOut: modules.signOut,
      status: () => modules.useLaunch.getState().status,
      sync: modules.sync,
    };
  }

  return { disk, restart, server };
}

function reply(status, body) {
  return { json: async () => body, status };
}
