import type { CallableContracts } from "./contract";

export type CatalogRefusalReason = "sku_taken";

export const catalogCallables = {} satisfies CallableContracts;
