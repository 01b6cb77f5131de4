import type { OrderFormParams } from "@/hooks/orders/use-order-source";
import { CustomerFormScreen } from "@/screens/customers/customer-form-screen";
import { CustomerScreen } from "@/screens/customers/customer-screen";
import { OrderFormScreen } from "@/screens/orders/order-form-screen";
import { OrderScreen } from "@/screens/orders/order-screen";
import type { RouteTable } from "../types";

export type SalesParams = {
  /** `endedVisitId` is the visit that has just been ended, for which the screen offers the next steps. */
  Customer: { id: string; endedVisitId?: string };
  CustomerForm: { id?: string } | undefined;
  Order: { id: string };
  OrderForm: OrderFormParams | undefined;
};

export const salesRoutes: RouteTable<SalesParams> = {
  Customer: { component: CustomerScreen, path: "customers/:id" },
  CustomerForm: { component: CustomerFormScreen, path: "customer-form" },
  Order: { component: OrderScreen, path: "orders/:id" },
  OrderForm: { component: OrderFormScreen, path: "order-form" },
};
