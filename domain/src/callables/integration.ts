import type { CallableContracts } from "./contract";

export type IntegrationRefusalReason = "integration_not_configured";

export const integrationCallables = {} satisfies CallableContracts;
