import assert from "node:assert";
import { getReference } from "../../functions/src/lib/records";
import { buildCustomer, buildProfile } from "../support/records";
import type { TestServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";
import { getLoopbackUrl } from "./suite";

const DRAIN_TIMEOUT_MS = 180_000;

async function sendHubCommand({ ports }: TestServer, command: string): Promise<void> {
  const response = await fetch(`${getLoopbackUrl(ports.hub)}/functions/${command}`, { method: "PUT" });
  if (!response.ok) throw new Error(`${command} returned ${response.status}: ${await response.text()}`);
}

/** Events are delivered in order, so the queue is empty once a marker customer's trigger has run. */
async function drainTriggerQueue(server: TestServer): Promise<void> {
  const marker = await server.insertRecord("customers", buildCustomer(buildProfile()));
  const markerEvent = await waitUntil(async () => {
    const event = await server.getRecord("activityEvents", `customer_add_${marker.id}`);
    assert(event, `The trigger of customers/${marker.id} did not run.`);
    return event;
  }, DRAIN_TIMEOUT_MS);
  await getReference(server.database, "customers", marker.id).delete();
  await getReference(server.database, "activityEvents", markerEvent.id).delete();
}

/** Discards the Firestore triggers of everything that `writeData` writes. */
export async function runWithoutTriggers(server: TestServer, writeData: () => Promise<void>): Promise<void> {
  await sendHubCommand(server, "disableBackgroundTriggers");
  try {
    await writeData();
  } finally {
    await sendHubCommand(server, "enableBackgroundTriggers");
  }
  await drainTriggerQueue(server);
}
