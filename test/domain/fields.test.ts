import { emailSchema, LIMITS, messageBodySchema, nameSchema, normalizePhone, notesSchema } from "@domain";

test.each([
  ["(020) 555-0142", "0205550142"],
  ["+44 (0)20 7946 0000", "+442079460000"],
  ["\u202a+33 1.23.45.67.89\u202c", "+33123456789"],
  ["+49-(0)30-1234567", "+49301234567"],
  ["(+44) (0)20 7946 0000", "+442079460000"],
  ["030/1234567", "0301234567"],
  ["0049 33203/12345", "00493320312345"],
  ["1234567", "1234567"],
  ["555-0142 / 555-0143", null],
  ["020 555 0142/43", null],
  ["5550142\n5550143", null],
  ["+123", null],
  ["123456", null],
  ["1234567890123456", null],
  ["555+0142000", null],
  ["5550142 ext 3", null],
])("phone %j is stored as %j", (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test("an e-mail address is trimmed and lower-cased", () => {
  expect(emailSchema.parse("Ana@Example.com ")).toBe("ana@example.com");
});

test.each([
  ["name_too_long", nameSchema, LIMITS.nameLength],
  ["notes_too_long", notesSchema, LIMITS.notesLength],
  ["message_too_long", messageBodySchema, LIMITS.messageLength],
])("%s starts one character past the limit", (message, schema, maxLength) => {
  expect(schema.safeParse("🍞".repeat(maxLength)).success).toBe(true);
  expect(schema.safeParse("x".repeat(maxLength + 1)).error.issues).toMatchObject([{ message }]);
});
