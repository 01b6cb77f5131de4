import { COMPANY_CHANNEL, HOUR_MS, type Message, type Profile } from "@domain";
import type { GeneratorContext } from "./context";
import { getCyclicItem } from "./random";
import type { Staff } from "./staff";

/** Sender 0 is the admin in the company channel, and the manager in a team's channel. */
type Conversation = [hoursAgo: number, senderIndex: number, body: string][];

const COMPANY_CONVERSATION: Conversation = [
  [170, 0, "Pumpkin spice syrup is finished for the season and has left the product list."],
  [98, 0, "The warehouse counts stock next Friday. Orders approved after noon that day ship on Monday."],
  [97.5, 1, "Does that include chilled drinks?"],
  [97.2, 0, "Chilled goes out as usual."],
  [26, 2, "We have our first hotel group on a standing coffee order. Well done, everyone who ran a tasting!"],
  [3, 0, "New sample boxes are at reception, two for each rep."],
];

const TEAM_CONVERSATIONS: Conversation[] = [
  [
    [50, 0, "Focus this week: cold brew. Offer a tray to every café and deli on your round."],
    [49.6, 1, "Can we go to 10% off for a first tray?"],
    [49.5, 0, "Yes, on the first order only."],
    [25, 2, "Bridge Street is closed for roadworks. Park behind the station and walk."],
    [24.7, 3, "Thanks, I have three calls there tomorrow."],
    [1.5, 4, "Does anyone have spare shelf strips? I used my last one this morning."],
    [0.6, 0, "There is a box in my car. I am approving orders at four, so send yours before then."],
  ],
  [
    [47, 0, "A few regulars have not ordered for a month. Please plan a visit to yours this week."],
    [46.2, 2, "Two of mine are refitting. I will call in when they reopen."],
    [23, 1, "A customer asks whether olive oil comes in five-litre tins."],
    [22.8, 0, "Not yet. Note it on the visit and I will raise it with purchasing."],
    [2, 3, "Saturday's tasting is confirmed. I could use one more pair of hands."],
    [1.7, 4, "Count me in."],
  ],
];

function generateConversation(
  { random, now }: GeneratorContext,
  channel: string,
  senders: Profile[],
  conversation: Conversation,
): Message[] {
  return conversation.map(([hoursAgo, senderIndex, body]) => ({
    id: random.nextId(),
    channel,
    sender_id: getCyclicItem(senders, senderIndex).id,
    body,
    sent_at: now - Math.round(hoursAgo * HOUR_MS),
  }));
}

export function generateMessages(context: GeneratorContext, { admin, teams }: Staff): Message[] {
  const managers = teams.map(({ manager }) => manager);
  return [
    ...generateConversation(context, COMPANY_CHANNEL, [admin, ...managers], COMPANY_CONVERSATION),
    ...teams.flatMap(({ team, manager, reps }, index) =>
      generateConversation(context, team.id, [manager, ...reps], getCyclicItem(TEAM_CONVERSATIONS, index)),
    ),
  ];
}
