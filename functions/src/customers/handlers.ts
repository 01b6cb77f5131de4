import type { CallableHandlers } from "../lib/context";
import { deleteCustomer } from "./delete-customer";
import { findPhoneOwners } from "./find-phone-owners";
import { setCustomerCode } from "./set-customer-code";
import type { customerCallables } from "@domain";

export const customerHandlers: CallableHandlers<typeof customerCallables> = {
  deleteCustomer,
  findPhoneOwners,
  setCustomerCode,
};
