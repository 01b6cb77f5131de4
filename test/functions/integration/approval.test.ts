import { InternalSystem } from "../../../dev/internal-system/server";
import { setUpTestServer } from "../../support/jest-server";
import { buildCustomer, buildProfile, buildSubmittedOrder } from "../../support/records";
import { waitUntil } from "../../support/wait-until";

const server = setUpTestServer();

async function approveNewOrder() {
  const rep = buildProfile();
  const order = await server.insertRecord("orders", buildSubmittedOrder(rep, buildCustomer(rep)));
  const manager = await server.createUser({ role: "manager" });
  return server.callFunction(manager, "approveOrder", { order_id: order.id, seen_mistake_note: null });
}

test("an approval starts the first push and does not wait for it", async () => {
  const internalSystem = new InternalSystem();
  internalSystem.mode = "hang";
  await internalSystem.start(server.ports.internalSystem);
  try {
    await approveNewOrder();

    expect(await server.listRecords("syncEvents")).toEqual([]);
    await waitUntil(() => expect(internalSystem.pushes).toHaveLength(1));
  } finally {
    await internalSystem.stop();
  }
});

test("with nothing listening, an approval stands and a retry is scheduled", async () => {
  const order = await approveNewOrder();

  await waitUntil(async () =>
    expect(await server.getRecord("orders", order.id)).toEqual({
      ...order,
      sync_state: "failed",
      sync_attempt_count: 1,
      next_attempt_at: expect.any(Number),
    }),
  );
});
