import type { targetCallables } from "@domain";
import type { CallableHandlers } from "../lib/context";
import { setTargets } from "./set-targets";

export const targetHandlers: CallableHandlers<typeof targetCallables> = { setTargets };
