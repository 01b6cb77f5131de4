import type { IntegrationSettings } from "../../functions/src/lib/context";
import { getLoopbackUrl } from "../../test/emulator/suite";

export const DEV_OUTBOUND_SECRET = "dev-outbound-secret";
export const DEV_INBOUND_SECRET = "dev-inbound-secret";

/** The settings that link the functions to the internal system's stand-in on `port`. */
export function getDevIntegrationSettings(port: number): IntegrationSettings {
  return {
    url: `${getLoopbackUrl(port)}/orders`,
    outboundSecret: DEV_OUTBOUND_SECRET,
    inboundSecret: DEV_INBOUND_SECRET,
  };
}
