import type { CallableHandlers } from "../lib/context";
import type { orderCallables } from "@domain";

export const orderHandlers = {} as CallableHandlers<typeof orderCallables>;
