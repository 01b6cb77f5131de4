import type { Page } from "@playwright/test";
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from "@domain";
import { getToday } from "../support/dates";
import { buildCustomer, buildTask } from "../support/records";
import {
  chooseOption,
  confirmPicker,
  expect,
  getButton,
  openTab,
  pressButton,
  restartApp,
  setNetwork,
  signIn,
  test,
} from "./support";

const TITLE = "Collect the price list";

const getRow = (page: Page, title = TITLE) => getButton(page, new RegExp(`^${title}`));
const getCheckbox = (page: Page, title = TITLE) =>
  page.getByRole("checkbox", { name: `Mark done: ${title}` });
const selectRadio = (page: Page, name: string) => page.getByRole("radio", { name, exact: true }).click();

/** Sets the phone's clock, and fires the timer on which the app reads it. */
async function setPhoneTime(page: Page, time: number): Promise<void> {
  await page.clock.setSystemTime(time);
  await page.clock.fastForward(MINUTE_MS);
}

test("an assigned task appears on the rep's Home with no refresh", async ({ server, openPhone }) => {
  const [repPage, managerPage] = [await openPhone(), await openPhone()];
  await signIn(repPage, await server.createUser({ full_name: "Rita Vale" }));
  await signIn(managerPage, await server.createUser({ role: "manager" }));
  const tile = repPage.getByRole("group", { name: "Today's tasks" });
  await expect(tile).toContainText("No tasks for today");

  await openTab(managerPage, "Tasks");
  await pressButton(managerPage, "New task");
  await managerPage.getByLabel("Title").fill(TITLE);
  await pressButton(managerPage, /^Due date/);
  await confirmPicker(managerPage, getToday());
  await chooseOption(managerPage, "Assignee", "Rita Vale");
  await pressButton(managerPage, "Save");

  await expect(tile).toContainText(TITLE);
});

test("a reassigned task leaves the first rep's lists", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const nextRep = await server.createUser({ full_name: "Nico Paz" });
  const task = await server.insertRecord("tasks", buildTask(rep, { due_at: Date.now() - HOUR_MS }));
  const [repPage, managerPage] = [await openPhone(), await openPhone()];
  await signIn(repPage, rep);
  await signIn(managerPage, await server.createUser({ role: "manager" }));
  await openTab(repPage, "Tasks");
  await selectRadio(repPage, "Overdue");
  await expect(getRow(repPage)).toBeVisible();

  await openTab(managerPage, "Tasks");
  await selectRadio(managerPage, "Team");
  await selectRadio(managerPage, "Overdue");
  await getRow(managerPage).click();
  await chooseOption(managerPage, "Assignee", "Nico Paz");

  await expect(repPage.getByText("Nothing overdue")).toBeVisible();
  await openTab(repPage, "Home");
  await expect(repPage.getByRole("group", { name: "Today's tasks" })).toContainText("No tasks for today");
  expect(await server.getRecord("tasks", task.id)).toMatchObject({ assignee_id: nextRep.id });
});

test("a task created and finished offline survives a restart and is sent", async ({ server, openPhone }) => {
  const page = await openPhone();
  await signIn(page, await server.createUser());
  await expect(page.getByText("No tasks for today")).toBeVisible();
  await setNetwork(page, "offline");

  await openTab(page, "Tasks");
  await selectRadio(page, "Upcoming");
  await pressButton(page, "New task");
  await page.getByLabel("Title").fill(TITLE);
  await pressButton(page, /^Due date/);
  await confirmPicker(page, "2099-01-07");
  await pressButton(page, "Save");
  await getCheckbox(page).click();
  await selectRadio(page, "Done");
  await expect(getRow(page)).toContainText("Not sent yet");

  await restartApp(page, "/tasks");
  await selectRadio(page, "Done");
  await expect(getRow(page)).toContainText("Not sent yet");
  await setNetwork(page, "online");
  await expect.poll(() => server.listRecords("tasks")).toMatchObject([{ title: TITLE, status: "done" }]);
});

test("an undone tick leaves its task open", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const undoneTask = await server.insertRecord("tasks", buildTask(rep));
  const tickedTask = await server.insertRecord("tasks", buildTask(rep, { title: "Drop off samples" }));
  const page = await openPhone();
  await page.clock.install();
  await signIn(page, rep);
  await expect(getRow(page)).toBeVisible();

  await page.clock.pauseAt(Date.now() + MINUTE_MS / 4);
  await getCheckbox(page).click();
  await getCheckbox(page, tickedTask.title).click();
  await pressButton(page, `Undo: ${TITLE}`);
  await page.clock.resume();

  await expect.poll(() => server.getRecord("tasks", tickedTask.id)).toMatchObject({ status: "done" });
  expect(await server.getRecord("tasks", undoneTask.id)).toMatchObject({ status: "open" });
});

test("a tick survives a restart during its undo timeout", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const task = await server.insertRecord("tasks", buildTask(rep));
  const page = await openPhone();
  await signIn(page, rep);

  await getCheckbox(page).click();
  await expect(getButton(page, `Undo: ${TITLE}`)).toBeVisible();
  await restartApp(page);

  await expect.poll(() => server.getRecord("tasks", task.id)).toMatchObject({ status: "done" });
});

test("a manager finishes a rep's open task with a swipe", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const task = await server.insertRecord("tasks", buildTask(rep, { due_at: Date.now() + 2 * DAY_MS }));
  const page = await openPhone();
  await signIn(page, await server.createUser({ role: "manager" }));
  await openTab(page, "Tasks");
  await selectRadio(page, "Team");
  await selectRadio(page, "Upcoming");

  await getRow(page).dragTo(getCheckbox(page), { steps: 10 });

  await expect
    .poll(() => server.getRecord("tasks", task.id))
    .toMatchObject({ status: "done", assignee_id: rep.id });
});

test("a started task is cancelled after a confirmation, which is final", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const task = await server.insertRecord("tasks", buildTask(rep));
  const page = await openPhone();
  await signIn(page, rep);
  await getRow(page).click();
  await pressButton(page, "Start");
  await expect(getButton(page, "Started")).toBeDisabled();

  await pressButton(page, "More actions");
  await pressButton(page, "Cancel task");
  await expect(page.getByText("A cancelled task cannot be reopened.")).toBeVisible();
  await pressButton(page, "Cancel task");

  await expect.poll(() => server.getRecord("tasks", task.id)).toMatchObject({ status: "cancelled" });
  await expect(getButton(page, /^(Mark done|Edit task)$/)).toHaveCount(0);
});

test("a task moves from Upcoming to Today to Overdue with the clock", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const dueAt = Date.parse(`${addDays(getToday(), 2)}T10:00Z`);
  await server.insertRecord("tasks", buildTask(rep, { due_at: dueAt }));
  const page = await openPhone();
  await page.clock.install();
  await signIn(page, rep);
  await openTab(page, "Tasks");
  await selectRadio(page, "Upcoming");
  await expect(getRow(page)).toBeVisible();
  // Online, the app would correct the phone's clock from the server's.
  await setNetwork(page, "offline");

  await setPhoneTime(page, dueAt - HOUR_MS);
  await expect(page.getByText("Nothing coming up")).toBeVisible();
  await selectRadio(page, "Today");
  await expect(getRow(page)).toContainText("Due 10:00");
  await selectRadio(page, "Overdue");
  await expect(page.getByText("Nothing overdue")).toBeVisible();

  await setPhoneTime(page, dueAt);
  await expect(getRow(page)).toContainText("Overdue");
});

test("a prefilled form reads its due time in the company's time zone", async ({ server, openPhone }) => {
  await server.resetData({ time_zone: "Europe/Madrid" });
  const rep = await server.createUser();
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  const page = await openPhone({ timezoneId: "America/New_York" });
  await signIn(page, rep);
  await restartApp(page, `/task-form?title=Follow%20up&customerId=${customer.id}`);
  await expect(getButton(page, `Customer: ${customer.name}`)).toBeVisible();

  await pressButton(page, /^Due date/);
  await confirmPicker(page, "2030-03-31");
  await pressButton(page, /^Due time/);
  await confirmPicker(page, "09:00");
  await pressButton(page, "Save");

  await expect
    .poll(() => server.listRecords("tasks"))
    .toMatchObject([
      { title: "Follow up", customer_id: customer.id, due_at: Date.parse("2030-03-31T07:00Z") },
    ]);
});
