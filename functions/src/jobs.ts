import { integrationJobs } from "./integration/jobs";
import type { ScheduledJob } from "./lib/context";
import { closeStaleVisits, markMissedVisits } from "./visits/sweeps";

/** Every scheduled job, keyed by its deployed name. */
export const SCHEDULED_JOBS: Record<string, ScheduledJob> = {
  closeStaleVisits: { schedule: "*/5 * * * *", run: closeStaleVisits },
  // Midnight falls on a quarter-hour in every time zone.
  markMissedVisits: { schedule: "*/15 * * * *", run: markMissedVisits },
  ...integrationJobs,
};
