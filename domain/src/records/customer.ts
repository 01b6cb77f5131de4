import { z } from "zod";
import type { Instant } from "../calendar";
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  notesSchema,
  phoneSchema,
  shortTextSchema,
} from "../fields";
import { LIMITS } from "../limits";
import type { EditableRecord } from "./editable-record";
import type { OrderLine } from "./order";

export const CUSTOMER_TYPES = ["retailer", "wholesaler", "other"] as const;
export type CustomerType = (typeof CUSTOMER_TYPES)[number];

export const customerFieldsSchema = z.object({
  name: nameSchema,
  type: z.enum(CUSTOMER_TYPES),
  contact_person: shortTextSchema,
  phone: phoneSchema,
  area: shortTextSchema,
  address: z.string().trim().max(LIMITS.addressLength, "address_too_long"),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  notes: notesSchema,
  owner_id: idSchema,
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

/** Kept on the customer, because its current owner may not be allowed to read the order itself. */
export interface LastOrder {
  id: string;
  submitted_at: Instant;
  lines: Pick<OrderLine, "product_id" | "qty" | "discount_pct">[];
}

export interface Customer extends CustomerFields, EditableRecord {
  /** The customer's id in the internal system. */
  code: string | null;
  /** `foldText(name)`. */
  sort_key: string;
  last_visit_at: Instant | null;
  last_order: LastOrder | null;
  deleted_at: Instant | null;
}
