import { getFunctionUrl, getLoopbackUrl, type EmulatorPorts } from "../../test/emulator/suite";
import type { InternalSystemMode, InternalSystemState } from "./server";
import { DEV_INBOUND_SECRET } from "./settings";

export const RETRY_RUNNER_NAME = "runNextRetry";

async function sendRequest(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  return response;
}

export async function fetchState(ports: EmulatorPorts): Promise<InternalSystemState> {
  const response = await sendRequest(`${getLoopbackUrl(ports.internalSystem)}/state`);
  return (await response.json()) as InternalSystemState;
}

export async function setMode(ports: EmulatorPorts, mode: InternalSystemMode): Promise<void> {
  await sendRequest(`${getLoopbackUrl(ports.internalSystem)}/mode`, { method: "POST", body: mode });
}

/** Resolves when every queued order has had its next attempt. */
export async function runNextRetry(ports: EmulatorPorts): Promise<void> {
  await sendRequest(getFunctionUrl(ports, RETRY_RUNNER_NAME), { method: "POST" });
}

/** The call that the internal system makes when it has delivered an order. */
export async function reportDelivery(
  ports: EmulatorPorts,
  orderId: string,
  secret = DEV_INBOUND_SECRET,
): Promise<void> {
  await sendRequest(getFunctionUrl(ports, "reportDelivery"), {
    method: "POST",
    headers: { Authorization: `Bearer ${secret}`, "Content-Type": "application/json" },
    body: JSON.stringify({ order_id: orderId }),
  });
}
