import { formatLongDuration } from "../utils/format";

test.each([
  { expected: "0 minutes", totalMinutes: 0 },
  { expected: "1 hour and 1 minute", totalMinutes: 61 },
  { expected: "3 days", totalMinutes: 4321 },
  { expected: "1 day and 9 hours", totalMinutes: 1980 },
])("$totalMinutes minutes is written as $expected", ({ expected, totalMinutes }) => {
  expect(formatLongDuration(totalMinutes)).toBe(expected);
});
