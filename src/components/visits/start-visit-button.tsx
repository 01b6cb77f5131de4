import type { Customer } from "@domain";

export function StartVisitButton(_props: { customer: Customer; className?: string }): null {
  return null;
}
