import type { integration as english } from "../en/integration";

export const integration: typeof english = {
  refusals: {
    integration_not_configured: "integration_not_configured",
  },
};
