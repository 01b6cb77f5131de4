import type { CallableHandlers } from "../lib/context";
import type { customerCallables } from "@domain";

export const customerHandlers = {} as CallableHandlers<typeof customerCallables>;
