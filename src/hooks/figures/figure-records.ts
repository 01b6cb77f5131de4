import { z } from "zod";
import {
  addDays,
  BOOKED_ORDER_STATUSES,
  dayKeySchema,
  getDayStart,
  getScopeFilters,
  idSchema,
  type Actor,
  type Filter,
  type OrderStatus,
  type RecordQuery,
} from "@domain";
import { PAGE_SIZE } from "../data/use-records";

/** The route params that name the records behind a figure. */
export const figureParamsSchema = z.object({
  from: dayKeySchema,
  to: dayKeySchema,
  teamId: idSchema.optional(),
  ownerId: idSchema.optional(),
  /** Which orders. The default is "booked". */
  measure: z.enum(["booked", "approved"]).optional(),
  /** Which visits. The default is all of them. */
  outcome: z.literal("order_taken").optional(),
});
export type FigureParams = z.infer<typeof figureParamsSchema>;

const APPROVED_ORDER_STATUSES: readonly OrderStatus[] = ["approved", "delivered"];

export function buildFigureOrdersQuery(
  actor: Actor,
  params: FigureParams,
  timeZone: string,
): RecordQuery<"orders"> {
  return {
    collection: "orders",
    filters: [
      ...getScopeFilters("orders", actor, params),
      ["status", "in", params.measure === "approved" ? APPROVED_ORDER_STATUSES : BOOKED_ORDER_STATUSES],
      ["submitted_at", ">=", getDayStart(params.from, timeZone)],
      ["submitted_at", "<", getDayStart(addDays(params.to, 1), timeZone)],
    ],
    sort: ["submitted_at", "desc"],
    limit: PAGE_SIZE,
  };
}

export function buildFigureVisitsQuery(actor: Actor, params: FigureParams): RecordQuery<"visits"> {
  const filters: Filter<"visits">[] = [
    ...getScopeFilters("visits", actor, params),
    ["day", ">=", params.from],
    ["day", "<=", params.to],
  ];
  if (params.outcome) filters.push(["status", "==", "completed"], ["outcome", "==", params.outcome]);
  return { collection: "visits", filters, sort: ["day", "desc"], limit: PAGE_SIZE };
}
