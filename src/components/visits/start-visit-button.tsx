import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useRunningVisit } from "@/hooks/visits/use-running-visit";
import { useStartVisit } from "@/hooks/visits/use-start-visit";
import type { Customer } from "@domain";

export function StartVisitButton({
  customer,
  className,
}: {
  customer: Customer;
  className?: string;
}): ReactElement {
  const { t } = useTranslation();
  const startVisit = useStartVisit();
  const isVisiting = useRunningVisit()?.customer_id === customer.id;
  return (
    <Button
      icon={IconMapPin}
      label={t(isVisiting ? "visits.open" : "visits.start")}
      className={className}
      onPress={() => startVisit(customer)}
    />
  );
}
