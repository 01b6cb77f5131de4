import type { CallableHandlers } from "../lib/context";
import type { importCallables } from "@domain";

export const importHandlers = {} as CallableHandlers<typeof importCallables>;
