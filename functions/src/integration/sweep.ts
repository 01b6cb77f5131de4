import { forEachAsync } from "es-toolkit";
import * as logger from "firebase-functions/logger";
import { SECOND_MS, type Instant } from "@domain";
import type { ServerDependencies } from "../lib/context";
import { buildQuery } from "../lib/records";
import { pushOrderIfDue } from "./push-order";

const PAGE_SIZE = 100;
const CONCURRENT_PUSH_COUNT = 10;
/** No push starts after this, so a sweep ends before the next one even if its last pushes time out. */
const TIME_BUDGET_MS = 45 * SECOND_MS;

/** Pushes the orders that are due, longest due first. Those beyond the time budget stay due for the next run. */
export async function pushDueOrders(dependencies: ServerDependencies, now: Instant): Promise<void> {
  const startTime = performance.now();
  const getElapsedMs = () => Math.round(performance.now() - startTime);
  const dueOrdersQuery = buildQuery(dependencies.database, {
    collection: "orders",
    filters: [["next_attempt_at", "<=", now]],
    sort: ["next_attempt_at", "asc"],
    limit: PAGE_SIZE,
  }).select();

  async function pushWithinBudget({ id }: { id: string }): Promise<void> {
    if (getElapsedMs() >= TIME_BUDGET_MS) return;
    try {
      await pushOrderIfDue(dependencies, id, now + getElapsedMs());
    } catch (error) {
      logger.error(`The push of orders/${id} was not recorded and will be repeated`, error);
    }
  }

  // A pushed order leaves the query, so no cursor is needed.
  while (getElapsedMs() < TIME_BUDGET_MS) {
    const { docs: documents } = await dueOrdersQuery.get();
    await forEachAsync(documents, pushWithinBudget, { concurrency: CONCURRENT_PUSH_COUNT });
    if (documents.length < PAGE_SIZE) return;
  }
}
