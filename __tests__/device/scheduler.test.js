import { Platform } from "react-native";
import { REMINDER_KINDS, REMINDERS_PER_KIND } from "../../notifications/kinds";
import { createPhone } from "../../test/notificationPhone";

const PLATFORM = Platform.OS;
const NOTICE = { body: "A minute for you.", route: "/ritual", title: "Good morning" };
const EIGHT = Date.parse("2027-02-10T13:00:00Z");

let phone;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createPhone();
  scheduler = phone.launch();
});

describe("scheduling", () => {
  test("hands the phone the instant, the words and the route", async () => {
    await scheduler.schedule("morning", EIGHT, NOTICE);
    expect(phone.pending()).toEqual([{ ...NOTICE, time: EIGHT }]);
  });

  test("a full share of every kind makes 64, and none replaces another", async () => {
    for (const kind of REMINDER_KINDS) {
      for (let count = 0; count < REMINDERS_PER_KIND; count += 1) {
        await scheduler.schedule(kind, EIGHT + count * 1000, NOTICE);
      }
    }
    expect(phone.pending()).toHaveLength(64);
  });

  test("after a restart, cancelling a kind removes all of it and nothing else", async () => {
    await scheduler.schedule("morning", EIGHT, NOTICE);
    await scheduler.schedule("morning", EIGHT + 1000, NOTICE);
    await scheduler.schedule("evening", EIGHT + 2000, NOTICE);

    await phone.launch().cancel("morning");
    expect(phone.pending().map(({ time }) => time)).toEqual([EIGHT + 2000]);
  });
});

describe("permission", () => {
  test("neither looking nor registering prompts", async () => {
    expect(await scheduler.getPermission()).toBe("undetermined");
    expect(await scheduler.register()).toBeNull();
    expect(phone.prompts).toBe(0);
  });

  test.each([true, false])("allowing gives granted (online: %s)", async (online) => {
    phone.online = online;
    expect(await scheduler.requestPermission()).toBe("granted");
  });

  test("is blocked once the phone will not ask again, also after a restart", async () => {
    phone.allows = false;
    await scheduler.requestPermission();
    expect(await scheduler.requestPermission()).toBe("blocked");
    expect(await phone.launch().getPermission()).toBe("blocked");
  });

  test("is blocked when turned off in the phone's settings", async () => {
    await scheduler.requestPermission();
    phone.turnOffInSettings();
    expect(await scheduler.getPermission()).toBe("blocked");
  });
});

describe("registering", () => {
  beforeEach(() => scheduler.requestPermission());

  test("gives the phone's token", async () => {
    expect(await scheduler.register()).toEqual({ platform: PLATFORM, token: "a1b2" });
  });

  test("gives null offline instead of waiting for ever", async () => {
    phone.online = false;
    const registration = scheduler.register();
    await jest.runAllTimersAsync();
    expect(await registration).toBeNull();
  });
});

describe("taps", () => {
  async function listen() {
    const listener = jest.fn();
    const stop = scheduler.onOpen(listener);
    await jest.runAllTimersAsync();
    return { listener, stop };
  }

  test("the tap that launched the app is delivered once", async () => {
    phone.tap(NOTICE);
    const first = await listen();
    first.stop();
    const second = await listen();

    expect(first.listener.mock.calls).toEqual([["/ritual"]]);
    expect(second.listener).not.toHaveBeenCalled();
  });

  test("a tap while running is delivered once, and none after unsubscribing", async () => {
    const first = await listen();
    phone.tap(NOTICE);
    first.stop();
    const second = await listen();
    phone.tap({ route: "/journey" });

    expect(first.listener.mock.calls).toEqual([["/ritual"]]);
    expect(second.listener.mock.calls).toEqual([["/journey"]]);
  });
});
