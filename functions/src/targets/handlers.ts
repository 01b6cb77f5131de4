import type { CallableHandlers } from "../lib/context";
import { setTargets } from "./set-targets";
import type { targetCallables } from "@domain";

export const targetHandlers: CallableHandlers<typeof targetCallables> = { setTargets };
