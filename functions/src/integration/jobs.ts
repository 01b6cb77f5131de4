import type { ScheduledJob } from "../lib/context";

export const integrationJobs = {} satisfies Record<string, ScheduledJob>;
