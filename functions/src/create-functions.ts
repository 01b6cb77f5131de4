import { mapValues } from "es-toolkit";
import { onCall } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { DISPATCH_FUNCTION_NAME } from "@domain";
import { dispatchRequest } from "./dispatch";
import { createIntegrationFunctions } from "./integration/functions";
import { SCHEDULED_JOBS } from "./jobs";
import type { ServerDependencies } from "./lib/context";
import { isAccountDeactivated } from "./session/account-status";
import { createTriggers } from "./triggers";

const TIMEOUT_SECONDS = 540;

/** Builds every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: ServerDependencies): Record<string, unknown> {
  return {
    [DISPATCH_FUNCTION_NAME]: onCall({ timeoutSeconds: TIMEOUT_SECONDS, memory: "512MiB" }, (request) =>
      dispatchRequest(request, dependencies),
    ),
    isAccountDeactivated: onCall(({ data }) => isAccountDeactivated(dependencies.database, data)),
    ...createTriggers(dependencies),
    ...mapValues(SCHEDULED_JOBS, ({ schedule, run }) =>
      onSchedule({ schedule, timeoutSeconds: TIMEOUT_SECONDS }, () => run(dependencies, Date.now())),
    ),
    ...createIntegrationFunctions(dependencies),
  };
}
