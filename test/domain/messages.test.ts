import {
  buildMessageTimeline,
  buildUnreadQuery,
  countMessageCharacters,
  EMPTY_MESSAGE_DRAFT,
  getSendAttempt,
  hasUnreadMessages,
  LIMITS,
  listChannelIds,
  matchesQuery,
  messageBodySchema,
  removeSentText,
} from "@domain";
import { buildMessage, buildProfile } from "../support/records";

const rep = buildProfile();
const colleague = buildProfile();

describe("channels", () => {
  test.each([
    ["rep", "south", ["company", "south"]],
    ["manager", "north", ["company", "north"]],
    ["admin", null, ["company", "north", "south"]],
    ["admin", "south", ["company", "south", "north"]],
  ] as const)("role %s in team %s reads %j", (role, team_id, expectedIds) => {
    expect(listChannelIds({ id: "user", role, team_id }, ["north", "south"])).toEqual(expectedIds);
  });

  test.each([
    ["a colleague's message after the read mark", true, colleague, 101],
    ["a colleague's message at the read mark", false, colleague, 100],
    ["the user's own message", false, rep, 101],
  ])("%s is unread: %s", (_, expected, sender, sent_at) => {
    expect(hasUnreadMessages(buildMessage(sender, { sent_at }), 100, rep.id)).toBe(expected);
  });

  test("the unread query starts after the read mark", () => {
    const messages = [100, 101].map((sent_at) => buildMessage(colleague, { sent_at }));
    const query = buildUnreadQuery("company", 100);
    expect(messages.map((message) => matchesQuery(message, query))).toEqual([false, true]);
  });
});

describe("timeline", () => {
  const firstMessage = buildMessage(rep, { sent_at: Date.parse("2027-01-07T22:40Z") });

  test.each([
    ["the same sender continues a group", rep, "22:50", { startsDay: false, startsGroup: false }],
    ["another sender starts a group", colleague, "22:41", { startsDay: false, startsGroup: true }],
    ["a gap of over ten minutes starts a group", rep, "22:51", { startsDay: false, startsGroup: true }],
    ["the company's midnight starts a day", rep, "23:00", { startsDay: true, day: "2027-01-08" }],
  ])("%s", (_, sender, time, expected) => {
    const nextMessage = buildMessage(sender, { sent_at: Date.parse(`2027-01-07T${time}Z`) });
    expect(buildMessageTimeline([nextMessage, firstMessage], "Europe/Madrid")).toMatchObject([
      expected,
      { startsDay: true, startsGroup: true },
    ]);
  });
});

describe("draft", () => {
  const attempt = { id: "first", body: "Hello" };
  const generateId = () => "second";

  test("a retry of the same text reuses the id", () => {
    expect(getSendAttempt({ text: " Hello\n", attempt }, generateId)).toEqual(attempt);
  });

  test("edited text gets a new id", () => {
    expect(getSendAttempt({ text: "Hi", attempt }, generateId)).toEqual({ id: "second", body: "Hi" });
  });

  test("a stored message empties the draft", () => {
    expect(removeSentText({ text: " Hello\n", attempt }, "first")).toEqual(EMPTY_MESSAGE_DRAFT);
  });

  test("text typed during sending is kept", () => {
    expect(removeSentText({ text: "Hello Any news?", attempt }, "first").text).toBe("Any news?");
  });

  test("a second confirmation of one message leaves the next draft unchanged", () => {
    expect(removeSentText({ text: "Hello", attempt: null }, "first").text).toBe("Hello");
  });

  test.each([
    ["a", 2_000],
    ["a", 2_001],
    ["😀", 2_000],
    ["😀", 2_001],
  ])("the counter agrees with the schema for %s × %i", (character, count) => {
    const text = ` ${character.repeat(count)}\n`;
    expect(countMessageCharacters(text)).toBe(count);
    expect(messageBodySchema.safeParse(text).success).toBe(count <= LIMITS.messageLength);
  });
});
