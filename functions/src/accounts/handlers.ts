import type { CallableHandlers } from "../lib/context";
import type { accountCallables } from "@domain";

export const accountHandlers = {} as CallableHandlers<typeof accountCallables>;
