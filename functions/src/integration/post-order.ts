import { compact } from "es-toolkit";
import { z } from "zod";
import { SECOND_MS, SYNC_TIMEOUT_CODE, type SyncEvent } from "@domain";
import type { IntegrationSettings } from "../lib/context";
import type { OrderPayload } from "./payload";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_REPLY_BYTES = 1024 * 1024;
const MAX_TEXT_LENGTH = 200;

export interface PushResult extends Pick<SyncEvent, "status" | "message"> {
  reference: string | null;
}

const replyTextSchema = z.union([z.string().trim(), z.int().transform(String)]).catch("");
const replySchema = z.object({ reference: replyTextSchema, error: replyTextSchema });
type Reply = z.output<typeof replySchema>;

const EMPTY_REPLY: Reply = { reference: "", error: "" };

/** Rejects unless the body is a JSON object of at most `MAX_REPLY_BYTES`. */
async function readReply(response: Response): Promise<Reply> {
  let byteCount = 0;
  const sizeLimiter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      if (byteCount > MAX_REPLY_BYTES) throw new RangeError(`The reply exceeds ${MAX_REPLY_BYTES} bytes`);
      controller.enqueue(chunk);
    },
  });
  return replySchema.parse(await new Response(response.body?.pipeThrough(sizeLimiter)).json());
}

/** A reply may quote the request's headers, and its texts are stored and shown. */
function sanitizeText(text: string, { outboundSecret, inboundSecret }: IntegrationSettings): string {
  const secrets = compact([outboundSecret, inboundSecret]);
  const redactedText = secrets.reduce((result, secret) => result.replaceAll(secret, "[secret]"), text);
  return [...redactedText].slice(0, MAX_TEXT_LENGTH).join("");
}

/** The error's message is not used, because it can contain the URL or the Authorization header. */
function getErrorCode(error: unknown): string {
  const { name, cause } = error as { name: string; cause?: { code?: string } };
  return name === "TimeoutError" ? SYNC_TIMEOUT_CODE : (cause?.code ?? "REQUEST_FAILED");
}

/** Never rejects. The HTTP status alone decides the result, whatever the body is. */
export async function postOrder(settings: IntegrationSettings, payload: OrderPayload): Promise<PushResult> {
  let response: Response;
  try {
    response = await fetch(settings.url, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${settings.outboundSecret}`,
        "Content-Type": "application/json",
        "Idempotency-Key": payload.id,
      },
      body: JSON.stringify(payload),
      redirect: "manual",
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  } catch (error) {
    return { status: "error", message: getErrorCode(error), reference: null };
  }

  const reply = await readReply(response).catch(() => EMPTY_REPLY);
  const statusText = `HTTP ${response.status}`;
  if (response.ok) {
    return { status: "ok", message: statusText, reference: sanitizeText(reply.reference, settings) || null };
  }
  const message = compact([statusText, sanitizeText(reply.error, settings)]).join(": ");
  return { status: "error", message, reference: null };
}
