import { HOUR_MS } from "@leeward/rules/time";
import { REMINDERS_PER_KIND } from "../../notifications/kinds";
import { accountStore } from "../../state/accountStore";
import { createReminderKeeper } from "../../state/reminders";

const NOW = new Date(2027, 1, 10, 7).getTime();

let pendingReminders;
let push;
let syncReminders;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  pendingReminders = [];
  push = {
    cancel: jest.fn(async (kind) => {
      pendingReminders = pendingReminders.filter((reminder) => reminder.kind !== kind);
    }),
    getPermission: jest.fn(async () => "granted"),
    schedule: jest.fn(async (kind, time) => pendingReminders.push({ kind, time })),
  };
  syncReminders = createReminderKeeper(push);

  await accountStore.open("member");
  await saveRecords({
    entitlement: { expiresAt: "2028-03-01T00:00:00Z", status: "active" },
    profile: { products: ["vape"], quitAt: "2027-02-01T12:00:00Z" },
    rituals: [],
    slips: [],
  });
});

function saveRecords(records) {
  return accountStore.save(() => records);
}

function getPendingTimes(kind) {
  return pendingReminders.filter((reminder) => reminder.kind === kind).map(({ time }) => time);
}

test("nothing is scheduled without permission", async () => {
  push.getPermission.mockResolvedValue("undetermined");
  await syncReminders(true);
  expect(pendingReminders).toEqual([]);
});

test("a restart schedules no duplicates", async () => {
  await syncReminders(true);
  const expected = [...pendingReminders];

  const syncAfterRestart = createReminderKeeper(push);
  await syncAfterRestart(true);
  expect(pendingReminders).toEqual(expected);
});

test("a check-in reschedules only the evening reminders", async () => {
  await syncReminders(true);
  push.cancel.mockClear();

  await saveRecords({ rituals: [{ craving: 1, date: "2027-02-10", mood: 4 }] });
  await syncReminders(true);
  expect(push.cancel.mock.calls).toEqual([["evening"]]);
});

test("a slip reschedules the milestones from its time", async () => {
  await syncReminders(true);
  const slipTime = NOW - HOUR_MS;

  await saveRecords({ slips: [{ at: new Date(slipTime).toISOString(), id: "slip" }] });
  await syncReminders(true);
  expect(getPendingTimes("milestone")).toContain(slipTime + 8 * HOUR_MS);
});

test("a new quit date schedules all ten milestones again", async () => {
  await syncReminders(true);
  const quitAt = new Date(2027, 1, 12, 12).toISOString();

  await saveRecords({ profile: { products: ["vape"], quitAt } });
  await syncReminders(true);
  expect(getPendingTimes("milestone")).toHaveLength(10);
});

test("an expired entitlement cancels every reminder", async () => {
  await syncReminders(true);

  await saveRecords({ entitlement: { status: "expired" } });
  await syncReminders(true);
  expect(pendingReminders).toEqual([]);
});

test("signing out during a sync leaves no reminder pending", async () => {
  let signOutSync;
  push.schedule.mockImplementationOnce(async () => {
    signOutSync = syncReminders(false);
  });

  await syncReminders(true);
  await signOutSync;
  expect(push.schedule.mock.calls.length).toBeGreaterThan(1);
  expect(pendingReminders).toEqual([]);
});

test("the sync after a scheduler error applies the whole plan", async () => {
  push.schedule.mockRejectedValueOnce(new Error("schedule() failed"));
  await expect(syncReminders(true)).rejects.toThrow("schedule() failed");

  await syncReminders(true);
  expect(getPendingTimes("morning")).toHaveLength(REMINDERS_PER_KIND);
});
