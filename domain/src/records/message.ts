import { z } from "zod";
import type { Instant } from "../calendar";
import { LIMITS } from "../limits";

export const COMPANY_CHANNEL = "company";

export const messageBodySchema = z
  .string()
  .trim()
  .min(1, "required")
  .max(LIMITS.messageLength, "message_too_long");

export interface Message {
  id: string;
  /** `COMPANY_CHANNEL` or a team's id. */
  channel: string;
  sender_id: string;
  /** Empty once the sender has been anonymized. */
  body: string;
  sent_at: Instant;
}
