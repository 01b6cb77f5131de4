import type { customerCallables } from "@domain";
import type { CallableHandlers } from "../lib/context";
import { deleteCustomer } from "./delete-customer";
import { findPhoneOwners } from "./find-phone-owners";
import { setCustomerCode } from "./set-customer-code";

export const customerHandlers: CallableHandlers<typeof customerCallables> = {
  deleteCustomer,
  findPhoneOwners,
  setCustomerCode,
};
