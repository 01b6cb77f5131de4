import type { z } from "zod";
import { accountCallables, type AccountRefusalReason } from "./accounts";
import { catalogCallables, type CatalogRefusalReason } from "./catalog";
import { importCallables } from "./imports";
import { integrationCallables, type IntegrationRefusalReason } from "./integration";
import { customerCallables, orderCallables, type SalesRefusalReason } from "./sales";
import { sessionCallables } from "./session";
import { targetCallables } from "./targets";

export * from "./accounts";
export * from "./catalog";
export * from "./contract";
export * from "./imports";
export * from "./integration";
export * from "./sales";
export * from "./session";
export * from "./targets";

/** The one deployed function that dispatches every callable, so that a rarely used one has no cold start. */
export const DISPATCH_FUNCTION_NAME = "dispatchCallable";

export const CALLABLES = {
  ...sessionCallables,
  ...customerCallables,
  ...orderCallables,
  ...accountCallables,
  ...catalogCallables,
  ...integrationCallables,
  ...importCallables,
  ...targetCallables,
};

export type CallableName = keyof typeof CALLABLES;
export type CallableInput<Name extends CallableName> = z.input<(typeof CALLABLES)[Name]["input"]>;
export type CallableOutput<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]["output"]>;

export type CallableRefusalReason =
  SalesRefusalReason | AccountRefusalReason | CatalogRefusalReason | IntegrationRefusalReason;
