import type { ReactElement } from "react";
import { ContactCard } from "@/components/customers/contact-card";
import { useVisitCustomer } from "@/hooks/visits/use-visit-customer";
import type { Visit } from "@domain";

export function PlanContactCard({ visit }: { visit: Visit }): ReactElement | null {
  const customer = useVisitCustomer(visit);
  return customer ? <ContactCard customer={customer} /> : null;
}
