import { createHash, timingSafeEqual } from "node:crypto";
import type { Request } from "firebase-functions/https";
import { z } from "zod";
import { idSchema, RefusalError, type Instant, type RefusalReason } from "@domain";
import type { ServerDependencies } from "../lib/context";
import { parseInput } from "../lib/input";
import { markOrderDelivered } from "../orders/deliver-order";

interface HttpReply {
  status: number;
  body: object;
}

const reportSchema = z.object({ order_id: idSchema });

const REFUSAL_REPLIES: Partial<Record<RefusalReason, HttpReply>> = {
  invalid_input: { status: 400, body: { error: 'Expected a JSON body with the string "order_id"' } },
  not_found: { status: 404, body: { error: "No order has this order_id" } },
  invalid_status_move: { status: 409, body: { error: "The order is not approved" } },
};

function hashText(text: string): Buffer {
  return createHash("sha256").update(text).digest();
}

/** Compares digests, which have equal lengths, so the time taken reveals nothing about `secret`. */
function isAuthorized(authorization: string | undefined, secret: string): boolean {
  const token = /^Bearer +(.+)$/i.exec(authorization ?? "")?.[1] ?? "";
  return secret !== "" && timingSafeEqual(hashText(token), hashText(secret));
}

export async function handleDeliveryReport(
  { database, getIntegrationSettings }: ServerDependencies,
  request: Pick<Request, "method" | "headers" | "body">,
  now: Instant,
): Promise<HttpReply> {
  if (!isAuthorized(request.headers.authorization, getIntegrationSettings().inboundSecret)) {
    return { status: 401, body: { error: "The bearer token is missing or wrong" } };
  }
  if (request.method !== "POST") return { status: 405, body: { error: "Expected the method POST" } };

  try {
    const { order_id } = parseInput(reportSchema, request.body);
    const order = await markOrderDelivered(database, order_id, now);
    return { status: 200, body: { order_id, status: order.status } };
  } catch (error) {
    const reply = error instanceof RefusalError && REFUSAL_REPLIES[error.reason];
    if (!reply) throw error;
    return reply;
  }
}
