import type { CallableContracts } from "./contract";

export type ImportRefusalReason = "import_conflict";

export const importCallables = {} satisfies CallableContracts;
