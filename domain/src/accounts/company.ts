import { z } from "zod";
import { nameSchema } from "../fields";
import type { RecordQuery } from "../query";

export const teamFieldsSchema = z.object({ name: nameSchema });

/** Has a result once any order has been submitted, which fixes the company's currency and time zone. */
export const SUBMITTED_ORDER_QUERY: RecordQuery<"orders"> = {
  collection: "orders",
  filters: [["status", "in", ["submitted", "approved", "rejected", "delivered"]]],
  limit: 1,
};
