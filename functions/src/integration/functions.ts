import type { ServerDependencies } from "../lib/context";

export function createIntegrationFunctions(_dependencies: ServerDependencies): Record<string, unknown> {
  return {};
}
