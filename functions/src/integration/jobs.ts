import type { ScheduledJob } from "../lib/context";
import { pushDueOrders } from "./sweep";

export const integrationJobs = {
  pushDueOrders: { schedule: "* * * * *", run: pushDueOrders },
} satisfies Record<string, ScheduledJob>;
