import type { CallableContracts } from "./contract";

export type AccountRefusalReason = "last_admin";

export const accountCallables = {} satisfies CallableContracts;
