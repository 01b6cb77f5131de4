import { onRequest } from "firebase-functions/https";
import type { ServerDependencies } from "../lib/context";
import { handleDeliveryReport } from "./delivery-report";

export function createIntegrationFunctions(dependencies: ServerDependencies): Record<string, unknown> {
  return {
    reportDelivery: onRequest({ invoker: "public" }, async (request, response) => {
      const { status, body } = await handleDeliveryReport(dependencies, request, Date.now());
      response.status(status).json(body);
    }),
  };
}
