import { z } from "zod";
import {
  addFilters,
  APPROVED_ORDER_STATUSES,
  BOOKED_ORDER_STATUSES,
  dayKeySchema,
  idSchema,
  type Actor,
  type RecordQuery,
} from "@domain";
import { PAGE_SIZE } from "../data/use-records";
import { buildOrdersQuery, buildVisitsQuery } from "../reports/queries";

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

export function buildFigureOrdersQuery(
  actor: Actor,
  params: FigureParams,
  timeZone: string,
): RecordQuery<"orders"> {
  const statuses = params.measure === "approved" ? APPROVED_ORDER_STATUSES : BOOKED_ORDER_STATUSES;
  return { ...buildOrdersQuery({ actor, filter: params, timeZone }, statuses), limit: PAGE_SIZE };
}

export function buildFigureVisitsQuery(actor: Actor, params: FigureParams): RecordQuery<"visits"> {
  const query = { ...buildVisitsQuery({ actor, filter: params }), limit: PAGE_SIZE };
  if (!params.outcome) return query;
  return addFilters(query, ["status", "==", "completed"], ["outcome", "==", params.outcome]);
}
