import * as logger from "firebase-functions/logger";
import { z } from "zod";
import type { IntegrationSettings } from "../lib/context";

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/**
 * Checks the deployed values. A URL that is not HTTPS counts as no URL, so orders wait instead of travelling
 * unencrypted. Secrets are trimmed, because one that was set from a file or a pipe ends with a line break.
 */
export function parseIntegrationSettings(values: IntegrationSettings): IntegrationSettings {
  const { data: url = "" } = httpsUrlSchema.safeParse(values.url);
  if (url === "" && values.url !== "")
    logger.error("INTERNAL_SYSTEM_URL is ignored: expected an https:// URL");
  return { url, outboundSecret: values.outboundSecret.trim(), inboundSecret: values.inboundSecret.trim() };
}
