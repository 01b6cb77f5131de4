import type { targetCallables } from "@domain";
import type { CallableHandlers } from "../lib/context";

export const targetHandlers: CallableHandlers<typeof targetCallables> = {};
