import { countDeletionDaysLeft, createRedactor, passwordLinkSchema } from "@domain";

describe("createRedactor", () => {
  test.each([
    ["María Ortega", "Ask María Ortega.", "Ask […]."],
    ["María Ortega", "ask MARIA  ORTEGA's manager", "ask […]'s manager"],
    ["Maria Ortega", "Habló con María Ortega", "Habló con […]"],
    ["María Ortega", "Mail M.O+sales@Example.com today", "Mail […] today"],
    ["Seán O'Brien (Jr.)", "Sean O’Brien Jr called", "[…] called"],
    ["Seán O'Brien (Jr.)", "Seán O'Brien (Jr.) called", "[…].) called"],
    ["Will", "Will said he will call", "[…] said he will call"],
    ["王小明", "请联系王小明确认", "请联系[…]确认"],
  ])("removes %s from %j", (full_name, text, expected) => {
    expect(createRedactor({ full_name, email: "m.o+sales@example.com" })(text)).toBe(expected);
  });

  test.each(["Ana called", "Mariana Ruiz called", "Mail mariana@example.com", "Cafe\u0301"])(
    "leaves %j unchanged for Ana Ruiz",
    (text) => {
      expect(createRedactor({ full_name: "Ana Ruiz", email: "ana@example.com" })(text)).toBe(text);
    },
  );
});

describe("countDeletionDaysLeft", () => {
  const request = { requested_at: Date.parse("2027-01-02T03:00Z") };

  test.each([
    ["2027-01-01", 30],
    ["2027-01-31", 0],
    ["2027-02-02", -2],
  ])("on %s in the company's time zone is %i", (today, expected) => {
    expect(countDeletionDaysLeft(request, today, "America/Vancouver")).toBe(expected);
  });
});

describe("passwordLinkSchema", () => {
  const LINK = "https://example.com/__/auth/action?mode=resetPassword&oobCode=aB3_x-9Z&apiKey=key&lang=en";

  test.each([
    ["a plain link", LINK],
    ["the whole e-mail", `Hello,\nFollow this link:\n${LINK}\nThanks`],
    ["a link broken over two lines", LINK.replace("aB3", "aB3\r\n")],
    ["a link wrapped by a mail gateway", `https://gateway.example.com/?url=${encodeURIComponent(LINK)}`],
  ])("reads the code from %s", (_, text) => {
    expect(passwordLinkSchema.parse(text)).toBe("aB3_x-9Z");
  });

  test("refuses a link without a code", () => {
    expect(passwordLinkSchema.safeParse("https://example.com").error.issues).toMatchObject([
      { message: "password_link_invalid" },
    ]);
  });
});
