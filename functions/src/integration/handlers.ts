import type { CallableHandlers } from "../lib/context";
import type { integrationCallables } from "@domain";

export const integrationHandlers = {} as CallableHandlers<typeof integrationCallables>;
