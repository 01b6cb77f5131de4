import { z } from "zod";
import { LIMITS } from "./limits";
import { readAmount } from "./money";
import { normalizePhone } from "./phone";

// Schema error messages are keys under `validation` in the locales.

export const idSchema = z.string().regex(/^[\w-]{1,128}$/, "required");
export const instantSchema = z.int().min(0).max(Date.UTC(9999, 0));
export const dayKeySchema = z.iso.date("date_invalid");
export const monthKeySchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, "date_invalid");
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const shortTextSchema = z.string().trim().max(LIMITS.nameLength, "name_too_long");
export const nameSchema = shortTextSchema.min(1, "required");
export const codeSchema = z.string().trim().min(1, "required").max(LIMITS.codeLength, "code_too_long");
export const notesSchema = z.string().trim().max(LIMITS.notesLength, "notes_too_long");
export const reasonSchema = notesSchema.min(LIMITS.minReasonLength, "reason_too_short");
export const emailSchema = shortTextSchema.toLowerCase().pipe(z.email("email_invalid"));

export const phoneSchema = z.string().transform((text, context) => {
  const phone = normalizePhone(text);
  if (phone !== null) return phone;
  context.addIssue("phone_invalid");
  return z.NEVER;
});

export const centsSchema = z
  .int("amount_invalid")
  .min(0, "amount_invalid")
  .max(LIMITS.amountCents, "amount_too_large");

/** Typed text in, cents out. */
export const typedAmountSchema = z
  .string()
  .trim()
  .min(1, "required")
  .transform((text, context) => {
    const reading = readAmount(text);
    if ("cents" in reading) return reading.cents;
    context.addIssue(reading.problem);
    return z.NEVER;
  });
