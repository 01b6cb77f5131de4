import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import { MINUTE_MS } from "@domain";
import { buildMessage, buildProfile } from "../support/records";
import {
  allowConsoleErrors,
  expect,
  getButton,
  openTab,
  pressButton,
  restartApp,
  setNetwork,
  signIn,
  test,
} from "./support";

const COMMIT_URL = /documents:commit/;
const LISTEN_URL = /Listen\/channel/;

const getComposer = (page: Page) => page.getByRole("textbox", { name: "Message" });
const getSendButton = (page: Page) => getButton(page, "Send");
const getMessage = (page: Page, body: string) => page.getByText(body, { exact: true });

async function openChannel(page: Page, name = "Whole company"): Promise<void> {
  await openTab(page, "Team");
  await page.getByRole("button", { name }).click();
}

async function sendMessage(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await getSendButton(page).click();
}

test("messages arrive live, and are unread until their channel is opened", async ({ server, openPhone }) => {
  const [repPage, managerPage] = [await openPhone(), await openPhone()];
  await signIn(repPage, await server.createUser());
  await signIn(managerPage, await server.createUser({ role: "manager", full_name: "Mona Diaz" }));
  const teamTab = repPage.getByRole("tab", { name: "Team" });
  await openChannel(managerPage, "North");

  for (const body of ["Meeting at nine", "Bring the samples"]) {
    await sendMessage(managerPage, body);
    await expect(getComposer(managerPage)).toHaveValue("");
  }
  await expect(teamTab).toHaveText("2Team");
  await teamTab.click();
  await repPage.getByRole("button", { name: "2 unread messages North Mona Diaz: Bring the samples" }).click();

  await sendMessage(managerPage, "And the price list");
  await expect(getMessage(repPage, "And the price list")).toBeVisible();
  await pressButton(repPage, "Back");
  await expect(teamTab).toHaveText("Team");

  await restartApp(repPage, "/team");
  await expect(repPage.getByText("Mona Diaz: And the price list")).toBeVisible();
  await expect(teamTab).toHaveText("Team");
});

for (const network of ["offline", "unreachable"] as const) {
  test(`a message that fails while ${network} is sent only by a retry`, async ({ server, openPhone }) => {
    const rep = await server.createUser();
    const page = await openPhone();
    await signIn(page, rep);
    await openChannel(page);
    await setNetwork(page, network);

    await sendMessage(page, "Running late");
    await expect(page.getByText("Message not sent")).toBeVisible();
    await setNetwork(page, "online");
    await server.insertRecord("messages", buildMessage(rep, { body: "Reconnected" }));
    await expect(getMessage(page, "Reconnected")).toBeVisible();
    expect(await server.listRecords("messages", ["body", "==", "Running late"])).toHaveLength(0);
    await expect(getComposer(page)).toHaveValue("Running late");

    await getSendButton(page).click();
    await expect(getComposer(page)).toHaveValue("");
    expect(await server.listRecords("messages", ["body", "==", "Running late"])).toHaveLength(1);
  });
}

test("a retry after a lost reply stores no second message", async ({ server, openPhone }) => {
  const page = await openPhone();
  allowConsoleErrors(page, COMMIT_URL, LISTEN_URL);
  await signIn(page, await server.createUser());
  await openChannel(page);
  await page.route(
    COMMIT_URL,
    async (route) => {
      await setNetwork(page, "unreachable");
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await sendMessage(page, "Running late");
  await expect(page.getByText("Message not sent")).toBeVisible();
  expect(await server.listRecords("messages")).toHaveLength(1);

  // A listener would report the stored message, which clears the composer before the retry.
  await page.route(LISTEN_URL, (route) => route.abort());
  await setNetwork(page, "online");
  await getSendButton(page).click();

  await expect(getComposer(page)).toHaveValue("");
  expect(await server.listRecords("messages")).toHaveLength(1);
});

test("a channel opens on its latest page and loads earlier ones on scrolling", async ({
  server,
  openPhone,
}) => {
  const rep = await server.createUser();
  const messages = range(70).map((age) =>
    buildMessage(rep, { body: `Message ${age}`, sent_at: Date.now() - age * MINUTE_MS }),
  );
  await server.insertRecords("messages", messages);
  const page = await openPhone();
  await signIn(page, rep);
  await openChannel(page);
  await expect(getMessage(page, "Message 0")).toBeInViewport();
  await expect(getMessage(page, "Message 30")).toHaveCount(0);

  await getMessage(page, "Message 2").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_000);
    await expect(getMessage(page, "Message 69")).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });

  await pressButton(page, "Go to the latest message");
  await expect(getMessage(page, "Message 0")).toBeInViewport();
});

test("a message can have 2,000 characters and no more", async ({ server, openPhone }) => {
  const page = await openPhone();
  await signIn(page, await server.createUser());
  await openChannel(page);

  await getComposer(page).fill("ñ".repeat(2_001));
  await expect(page.getByText("2,001 / 2,000")).toBeVisible();
  await expect(page.getByText("Use at most 2,000 characters.")).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();

  await sendMessage(page, "ñ".repeat(2_000));
  await expect.poll(() => server.listRecords("messages")).toMatchObject([{ body: "ñ".repeat(2_000) }]);
});

test("an anonymized sender's message is shown as removed", async ({ server, openPhone }) => {
  const sender = await server.insertRecord("profiles", buildProfile({ anonymized: true, active: false }));
  await server.insertRecord("messages", buildMessage(sender, { body: "" }));
  const page = await openPhone();
  await signIn(page, await server.createUser());

  await openChannel(page, "Former employee: Message removed");

  await expect(getMessage(page, "Message removed")).toBeVisible();
});

test("an admin marks every team's channel as read", async ({ server, openPhone }) => {
  const sender = await server.createUser();
  await server.insertRecords(
    "messages",
    ["north", "south"].map((channel) => buildMessage(sender, { channel })),
  );
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "admin", team_id: null }));
  await openTab(page, "Team");
  await expect(page.getByRole("button", { name: "1 unread message" })).toHaveCount(2);

  await pressButton(page, "Mark all as read");

  await expect(page.getByRole("tab", { name: "Team" })).toHaveText("Team");
});

test("a link to another team's channel is not found", async ({ server, openPhone }) => {
  const page = await openPhone();
  await signIn(page, await server.createUser());

  await restartApp(page, "/team/south");

  await expect(page.getByText("Not found")).toBeVisible();
});
