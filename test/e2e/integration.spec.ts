import { runNextRetry } from "../../dev/internal-system/client";
import { InternalSystem } from "../../dev/internal-system/server";
import { SETTINGS_FILE_NAME } from "../../dev/settings";
import { buildApprovedOrder, SYNC_FIELDS } from "../support/approved-orders";
import { buildCustomer, buildSubmittedOrder } from "../support/records";
import {
  confirmDialog,
  expect,
  getVisibleText,
  pressButton,
  restartApp,
  signInAtPath,
  test as base,
} from "./support";

const COLD_START_TIMEOUT_MS = 45_000;

const test = base.extend<{ internalSystem: InternalSystem }>({
  internalSystem: async ({ server }, provide) => {
    const internalSystem = new InternalSystem();
    await internalSystem.start(server.ports.internalSystem);
    await provide(internalSystem);
    await internalSystem.stop();
  },
});

function getSyncCard(page) {
  return page.getByRole("group", { name: "Internal system" });
}

test("check 11: an order that fails three retries appears in the Integration log, and Retry sends it", async ({
  server,
  openPhone,
  internalSystem,
}) => {
  const rep = await server.createUser();
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  const order = await server.insertRecord("orders", buildSubmittedOrder(rep, customer));
  const page = await signInAtPath(
    await openPhone(),
    await server.createUser({ role: "admin" }),
    `/orders/${order.id}`,
  );

  internalSystem.mode = "fail";
  await pressButton(page, "Approve");
  await expect(getSyncCard(page)).toContainText("Next attempt at", { timeout: COLD_START_TIMEOUT_MS });
  for (let retry = 1; retry <= 3; retry++) await runNextRetry(server.ports);
  expect(await server.getRecord("orders", order.id)).toMatchObject(SYNC_FIELDS.failed);

  await restartApp(page, "/admin");
  await pressButton(page, "1 order failed to sync");
  await expect(getVisibleText(page, "Sync failed after 4 attempts.")).toBeVisible();

  internalSystem.mode = "accept";
  await pressButton(page, `Retry ${order.number}`);
  await expect(getVisibleText(page, "Nothing needs attention")).toBeVisible();
  await page.getByRole("radio", { name: "Recent" }).click();
  await expect(getVisibleText(page, "The system had an error")).toHaveCount(4);
  await pressButton(page, /^Order received/);
  await expect(getSyncCard(page)).toContainText(internalSystem.orders.get(order.id).reference);
  expect(internalSystem.pushes).toHaveLength(5);
});

test("an admin retries all failed orders and releases the held ones", async ({
  server,
  openPhone,
  internalSystem,
}) => {
  const { failed, held } = SYNC_FIELDS;
  await server.insertRecords(
    "orders",
    [failed, failed, held].map((fields) => buildApprovedOrder(fields)),
  );
  const page = await signInAtPath(
    await openPhone(),
    await server.createUser({ role: "admin" }),
    "/admin/integration",
  );

  await pressButton(page, "Retry all");
  await expect(getVisibleText(page, "2 orders failed to sync")).toBeHidden();
  await pressButton(page, "Send waiting orders");
  await confirmDialog(page, "Send");
  await page.getByRole("radio", { name: "Queued" }).click();
  await expect(getVisibleText(page, "3 orders")).toBeVisible();
  await runNextRetry(server.ports);

  await expect(getVisibleText(page, "Nothing is queued")).toBeVisible();
  await expect.poll(() => internalSystem.orders.size).toBe(3);
});

test("a rep sees a failed push on the order, with no Retry", async ({ server, openPhone }) => {
  const rep = await server.createUser();
  const customer = await server.insertRecord("customers", buildCustomer(rep));
  const order = await server.insertRecord("orders", buildApprovedOrder(SYNC_FIELDS.failed, customer));

  const page = await signInAtPath(await openPhone(), rep, `/orders/${order.id}`);

  await expect(getSyncCard(page)).toContainText("An admin can send it again.");
  await expect(getSyncCard(page).getByRole("button")).toHaveCount(0);
});

// `internalSystem` comes before `openPhone`, so that it outlives the panel that polls it.
test("the panel fails the stand-in, runs retries and reports a delivery", async ({
  server,
  internalSystem,
  openPhone,
}) => {
  const order = await server.insertRecord("orders", buildApprovedOrder({ next_attempt_at: Date.now() }));
  const pollOrder = () =>
    expect.poll(() => server.getRecord("orders", order.id), { timeout: COLD_START_TIMEOUT_MS });
  const page = await openPhone({ viewport: { width: 1280, height: 900 } });
  await page.route(`**/${SETTINGS_FILE_NAME}`, (route) =>
    route.fulfill({ json: { ports: server.ports, logins: [], hasInternalSystem: true } }),
  );
  await restartApp(page);

  await page.getByRole("radio", { name: "Fail (500)" }).click();
  await expect.poll(() => internalSystem.mode).toBe("fail");
  await pressButton(page, "Run the next retry now");
  await pollOrder().toMatchObject({ sync_state: "failed" });

  await page.getByRole("radio", { name: "Accept (200)" }).click();
  await expect.poll(() => internalSystem.mode).toBe("accept");
  await pressButton(page, "Run the next retry now");
  await pressButton(page, "Report delivery");
  await pollOrder().toMatchObject({ sync_state: "synced", status: "delivered" });
});
