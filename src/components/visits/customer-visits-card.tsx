import type { Customer } from "@domain";

export function CustomerVisitsCard(_props: { customer: Customer }): null {
  return null;
}
