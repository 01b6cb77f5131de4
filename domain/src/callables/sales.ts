import { z } from "zod";
import { centsSchema, codeSchema, idSchema, phoneSchema, reasonSchema } from "../fields";
import { SUPERVISOR_ROLES } from "../permissions";
import type { Customer } from "../records/customer";
import type { Order } from "../records/order";
import { ROLES } from "../records/profile";
import type { Repricing } from "../repricing";
import type { CallableContracts } from "./contract";

export type SalesRefusalReason = "code_taken" | "order_changed" | "order_already_decided" | "order_flagged";

export type SubmitResult = { outcome: "submitted"; order: Order } | ({ outcome: "repriced" } & Repricing);

const orderInputSchema = z.object({ order_id: idSchema });
const orderOutputSchema = z.custom<Order>();

export const customerCallables = {
  /** The ids of the team's employees who own a customer, other than `customer_id`, with this phone. */
  findPhoneOwners: {
    roles: ROLES,
    input: z.object({ phone: phoneSchema, owner_id: idSchema, customer_id: idSchema.nullable() }),
    output: z.array(idSchema),
  },
  setCustomerCode: {
    roles: SUPERVISOR_ROLES,
    input: z.object({ customer_id: idSchema, code: codeSchema.nullable() }),
    output: z.custom<Customer>(),
  },
  deleteCustomer: { roles: ROLES, input: z.object({ customer_id: idSchema }), output: z.void() },
} satisfies CallableContracts;

export const orderCallables = {
  /** `revision` and `total` are those of the draft that the user confirmed. */
  submitOrder: {
    roles: ROLES,
    input: orderInputSchema.extend({ revision: idSchema, total: centsSchema }),
    output: z.custom<SubmitResult>(),
  },
  /** Refused with "order_flagged" when the order has a mistake note other than the one that the user saw. */
  approveOrder: {
    roles: SUPERVISOR_ROLES,
    input: orderInputSchema.extend({ seen_mistake_note: z.string().nullable() }),
    output: orderOutputSchema,
  },
  rejectOrder: {
    roles: SUPERVISOR_ROLES,
    input: orderInputSchema.extend({ reason: reasonSchema }),
    output: orderOutputSchema,
  },
  reportOrderMistake: {
    roles: ROLES,
    input: orderInputSchema.extend({ note: reasonSchema }),
    output: orderOutputSchema,
  },
  deliverOrder: { roles: ["admin"], input: orderInputSchema, output: orderOutputSchema },
} satisfies CallableContracts;
