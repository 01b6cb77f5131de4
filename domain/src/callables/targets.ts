import type { CallableContracts } from "./contract";

export const targetCallables = {} satisfies CallableContracts;
