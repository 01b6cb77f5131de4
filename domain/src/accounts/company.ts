import { z } from "zod";
import { nameSchema } from "../fields";
import type { RecordQuery } from "../query";
import { NON_DRAFT_ORDER_STATUSES } from "../records/order";

export const teamFieldsSchema = z.object({ name: nameSchema });

/** Has a result once any order has been submitted, which fixes the company's currency and time zone. */
export const SUBMITTED_ORDER_QUERY: RecordQuery<"orders"> = {
  collection: "orders",
  filters: [["status", "in", NON_DRAFT_ORDER_STATUSES]],
  limit: 1,
};
