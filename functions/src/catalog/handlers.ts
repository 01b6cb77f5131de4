import type { CallableHandlers } from "../lib/context";
import type { catalogCallables } from "@domain";

export const catalogHandlers = {} as CallableHandlers<typeof catalogCallables>;
