import { onRequest } from "firebase-functions/https";
import { SCHEDULED_JOBS } from "../functions/src/jobs";
import type { ServerDependencies } from "../functions/src/lib/context";
import { createRetryRunner } from "./internal-system/retry-runner";
import { JOB_RUNNER_NAME } from "./job-timer";

/** The emulator never fires a schedule, so this HTTP function runs every scheduled job once. */
export function createJobRunner(dependencies: ServerDependencies): Record<string, unknown> {
  return {
    [JOB_RUNNER_NAME]: onRequest(async (_request, response) => {
      await Promise.all(Object.values(SCHEDULED_JOBS).map((job) => job.run(dependencies, Date.now())));
      response.sendStatus(204);
    }),
    ...createRetryRunner(dependencies),
  };
}
