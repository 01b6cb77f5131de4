import type { Customer } from "@domain";

export function NextStepsCard(_props: { customer: Customer; endedVisitId: string }): null {
  return null;
}
