import { addDays } from "@domain";
import { getToday } from "../support/dates";
import { buildVisit } from "../support/records";
import { openCustomer } from "./steps/sales";
import { createRepWithCustomers, endVisit, startVisit } from "./steps/visits";
import { expect, pressButton, signIn, test } from "./support";

test("Home starts today's plan, and the ended visit leads to the next shop", async ({
  server,
  openPhone,
}) => {
  const { rep, shop, deli } = await createRepWithCustomers(server);
  const plan = buildVisit(rep, shop);
  await server.insertRecords("visits", [plan, buildVisit(rep, deli, { plan_index: 1 })]);
  const page = await openPhone();
  await signIn(page, rep);
  await expect(page.getByRole("group", { name: "Planned visits" })).toContainText(/0 of 2.*Ordered today/);

  await pressButton(page, "Start visit");
  await page.getByRole("dialog").getByRole("button", { name: "Corner Shop" }).click();
  await endVisit(page, "Not interested");
  await page.getByRole("button", { name: "Next on today's round" }).click();

  await expect(page.getByRole("heading", { name: "Mill Deli" })).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("group", { name: "Planned visits" })).toContainText(
    /1 of 2.*Mill Deli.*Corner Shop.*Completed/,
  );
  await expect
    .poll(() => server.listRecords("visits", ["status", "==", "completed"]))
    .toMatchObject([{ id: plan.id }]);
});

test("Shop closed offers a new date", async ({ server, openPhone }) => {
  const { rep, shop } = await createRepWithCustomers(server);
  const page = await openPhone();
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");
  await startVisit(page);
  await endVisit(page, "Shop closed");

  await pressButton(page, "Plan a new date");
  await pressButton(page, "Plan 1 visit");

  await expect
    .poll(() => server.listRecords("visits", ["status", "==", "planned"]))
    .toMatchObject([{ customer_id: shop.id, planned_for: addDays(getToday(), 1) }]);
});

test("Follow up offers a prefilled task", async ({ server, openPhone }) => {
  const { rep, shop } = await createRepWithCustomers(server);
  const page = await openPhone();
  await signIn(page, rep);
  await openCustomer(page, "Corner Shop");
  await startVisit(page);
  await endVisit(page, "Follow up");

  await pressButton(page, "Add a follow-up task");
  await pressButton(page, "Save");

  await expect
    .poll(() => server.listRecords("tasks"))
    .toMatchObject([{ customer_id: shop.id, title: "Follow up with Corner Shop" }]);
});
