import { onCall } from "firebase-functions/https";
import { dispatchRequest } from "./dispatch";
import { createIntegrationFunctions } from "./integration/functions";
import type { ServerDependencies } from "./lib/context";
import { DISPATCH_FUNCTION_NAME } from "@domain";

/** Builds every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: ServerDependencies): Record<string, unknown> {
  return {
    [DISPATCH_FUNCTION_NAME]: onCall({ timeoutSeconds: 540, memory: "512MiB" }, (request) =>
      dispatchRequest(request, dependencies),
    ),
    ...createIntegrationFunctions(dependencies),
  };
}
