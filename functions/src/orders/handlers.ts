import type { orderCallables } from "@domain";
import type { CallableHandlers } from "../lib/context";
import { approveOrder, rejectOrder, reportOrderMistake } from "./decide-order";
import { markOrderDelivered } from "./deliver-order";
import { submitOrder } from "./submit-order";

export const orderHandlers: CallableHandlers<typeof orderCallables> = {
  submitOrder,
  approveOrder,
  rejectOrder,
  reportOrderMistake,
  deliverOrder: ({ order_id }, { database, now }) => markOrderDelivered(database, order_id, now),
};
