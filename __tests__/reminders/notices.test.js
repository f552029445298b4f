import { MILESTONES } from "@leeward/rules/milestones";
import { isNoticeRoute, noticeFor } from "../../notifications/notices";

const REMINDERS = [
  { expectedRoute: "/ritual", kind: "morning" },
  { expectedRoute: "/ritual", kind: "evening" },
  { expectedRoute: "/journey?view=plan", kind: "headsUp" },
  ...MILESTONES.map(({ id }) => ({
    expectedRoute: `/milestone/${id}`,
    kind: "milestone",
    milestoneId: id,
  })),
];

describe.each(REMINDERS)(
  "the $kind notice for $expectedRoute",
  ({ expectedRoute, ...reminder }) => {
    const { body, route, title } = noticeFor(reminder);

    test("does not reveal the app's subject on the lock screen", () => {
      expect(`${title} ${body}`).not.toMatch(
        /smok|cigar|vap|nicotine|tobacco|hookah|quit|crav|slip/i,
      );
    });

    test("has no missing translation", () => {
      expect(`${title} ${body}`).not.toContain("[missing");
    });

    test("opens its screen", () => {
      expect(route).toBe(expectedRoute);
    });
  },
);

test("the route of the server's post notices is allowed", () => {
  expect(isNoticeRoute("/community?tab=mine")).toBe(true);
});

test.each(["https://example.com", "/settings", undefined])("the route %s is rejected", (route) => {
  expect(isNoticeRoute(route)).toBe(false);
});
