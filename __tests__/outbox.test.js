import fc from "fast-check";
import { simulatePhone } from "../test/simulatedPhone";

const ACCOUNTS = ["first", "second"];

jest.useFakeTimers();

function slip(id) {
  return { at: "2027-01-05T10:00:00.000Z", id };
}

function idsOf(rows = []) {
  return rows.map(({ id }) => id);
}

async function signedInApp(phone) {
  const app = phone.restart();
  await app.launch();
  await app.signIn("first");
  await app.sync();
  return app;
}

async function letRun(ticks) {
  for (let tick = 0; tick < ticks; tick += 1) await null;
}

const steps = fc.array(
  fc.record({
    account: fc.constantFrom(...ACCOUNTS),
    action: fc.constantFrom(
      "write",
      "write",
      "write",
      "write",
      "wait",
      "restart",
      "signIn",
      "signOut",
    ),
    ticks: fc.nat(60),
  }),
  { maxLength: 30, minLength: 8 },
);
const networkFaults = fc.array(
  fc.constantFrom(null, null, null, "lostRequest", "lostReply", "portal", 401, 429, 500),
  { maxLength: 30, minLength: 5 },
);
const diskFaults = fc.array(
  fc.nat(9).map((roll) => roll === 0),
  { maxLength: 80, minLength: 20 },
);

test("every write shown as saved reaches the server once, in order, under its own account", async () => {
  let writesSaved = 0;

  async function play(script, networkScript, diskScript) {
    let [network, disk] = [[], []];
    const phone = simulatePhone({
      nextDiskFault: () => disk.shift(),
      nextNetworkFault: () => network.shift(),
    });
    const saved = { first: [], second: [] };
    let app = await signedInApp(phone);
    [network, disk] = [[...networkScript], [...diskScript]];

    const actions = {
      restart: () => (app = phone.restart()).launch(),
      signIn: (account) => app.signIn(account),
      signOut: () => app.signOut(),
      wait: async () => jest.runOnlyPendingTimers(),
      async write(_, id) {
        const owner = app.signedInAs();
        if (!owner) return;
        await app.commit("saveSlip", slip(id));
        saved[owner].push(id);
        writesSaved += 1;
      },
    };

    for (const [index, { account, action, ticks }] of script.entries()) {
      const act = actions[app.status() === "open" ? action : "restart"];
      await act(account, `slip-${index}`).catch(() => "shown to the user as not saved");
      await letRun(ticks);
      const owner = app.signedInAs();
      if (owner) expect(idsOf(app.readSynced("slips")).sort()).toEqual([...saved[owner]].sort());
    }

    [network, disk] = [[], []];
    await actions.restart();
    for (const account of ACCOUNTS) {
      await app.signIn(account);
      expect(await app.sync()).toBeNull();
      expect(idsOf(phone.server.rows[account])).toEqual(saved[account]);
    }
  }

  await fc.assert(fc.asyncProperty(steps, networkFaults, diskFaults, play), {
    numRuns: 1000,
    seed: 13,
  });
  expect(writesSaved).toBeGreaterThan(3000);
});

test("a refused write is set aside, and the next one still goes", async () => {
  const faults = [];
  const phone = simulatePhone({ nextNetworkFault: () => faults.shift() });
  const app = await signedInApp(phone);
  faults.push(400);
  await app.commit("saveSlip", slip("refused"));
  await app.commit("saveSlip", slip("taken"));
  await app.sync();

  expect(idsOf(phone.server.rows.first)).toEqual(["taken"]);
  expect(idsOf(app.readSynced("slips"))).toEqual(["taken"]);
  expect(app.records().setAside).toMatchObject([{ kind: "saveSlip", payload: slip("refused") }]);
});

test("a failed read opens nothing and writes nothing", async () => {
  let broken = false;
  const phone = simulatePhone({ nextDiskFault: () => broken });
  await signedInApp(phone);
  const before = new Map(phone.disk);
  broken = true;
  const app = phone.restart();
  await app.launch();

  expect(app.status()).toBe("unreadable");
  expect(phone.disk).toEqual(before);
});

test("sign-out succeeds when the session token cannot be read", async () => {
  const diskErrors = [];
  const phone = simulatePhone({ nextDiskFault: () => diskErrors.shift() });
  await signedInApp(phone);
  const app = phone.restart();
  await app.launch();
  diskErrors.push(true);
  await app.signOut();

  expect(app.signedInAs()).toBeNull();
});

test("damaged history is kept aside and fetched again", async () => {
  const phone = simulatePhone();
  let app = await signedInApp(phone);
  await app.commit("saveSlip", slip("kept"));
  await app.sync();
  phone.disk.set("leeward:first:slips", '{"value":[{"id');
  app = phone.restart();
  await app.launch();
  await app.sync();

  expect(idsOf(app.readSynced("slips"))).toEqual(["kept"]);
  expect([...phone.disk.keys()]).toContainEqual(expect.stringContaining("damaged.slips"));
});
