import { z } from "zod";
import { LIMITS } from "../limits";

/** Mail gateways wrap a link in one of their own, which percent-encodes the "=" once or twice. */
const PASSWORD_CODE_PARAMETER = /oobCode(?:=|%3D|%253D)([\w-]+)/i;

/** A pasted password link in, its one-time code out. A link that was wrapped over several lines is accepted. */
export const passwordLinkSchema = z.string().transform((text, context) => {
  const code = PASSWORD_CODE_PARAMETER.exec(text.replace(/\s/g, ""))?.[1];
  if (code !== undefined) return code;
  context.addIssue("password_link_invalid");
  return z.NEVER;
});

export const newPasswordSchema = z.string().min(LIMITS.minPasswordLength, "password_too_short");
