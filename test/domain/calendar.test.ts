import {
  addDays,
  addMonths,
  getDayKey,
  getDayStart,
  getMonthRange,
  getWeekRange,
  isValidTimeZone,
  orderNumber,
} from "@domain";

describe.each([
  ["UTC", "2027-01-31", "2027-01-31T00:00Z"],
  ["America/Vancouver", "2025-01-08", "2025-01-08T08:00Z"],
  ["Asia/Kathmandu", "2027-01-01", "2026-12-31T18:15Z"],
  ["Pacific/Kiritimati", "2027-01-08", "2027-01-07T10:00Z"],
  ["Europe/Madrid", "2027-03-29", "2027-03-28T22:00Z"],
  // Daylight-saving time skipped this day's midnight.
  ["America/Sao_Paulo", "2018-11-04", "2018-11-04T03:00Z"],
])("in %s, day %s", (timeZone, day, startTime) => {
  const dayStart = Date.parse(startTime);

  test(`starts at ${startTime}`, () => {
    expect(getDayStart(day, timeZone)).toBe(dayStart);
  });

  test("holds its first millisecond and not the one before", () => {
    expect([getDayKey(dayStart - 1, timeZone), getDayKey(dayStart, timeZone)]).toEqual([
      addDays(day, -1),
      day,
    ]);
  });
});

test("a month's range includes a leap day", () => {
  expect(getMonthRange("2028-02")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
});

test("addMonths crosses a year", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});

test("a Sunday ends its week", () => {
  expect(getWeekRange("2027-01-03")).toEqual({ from: "2026-12-28", to: "2027-01-03" });
});

test.each([
  ["Europe/Madrid", true],
  ["Madrid", false],
  ["", false],
])("time zone %j is valid: %s", (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});

test.each([
  ["Asia/Bangkok", 1, "ORD-202702-0001"],
  ["UTC", 10_000, "ORD-202701-10000"],
])("at 2027-01-31T23:48Z in %s, order %d is %s", (timeZone, sequence, expected) => {
  expect(orderNumber(new Date("2027-01-31T23:48Z"), timeZone, sequence)).toBe(expected);
});
