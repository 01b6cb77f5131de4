import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CustomerForm } from "@/components/customers/customer-form";
import { RecordGuard } from "@/components/templates/record-guard";
import { useCustomer } from "@/hooks/customers/use-customer";
import { useInitialData } from "@/hooks/data/use-initial-data";
import type { RouteProps } from "@/navigation/types";

export function CustomerFormScreen({ route }: RouteProps<"CustomerForm">): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useInitialData(useCustomer(id));
  if (id === undefined) return <CustomerForm customer={null} />;
  return (
    <RecordGuard title={t("customers.edit")} query={query}>
      {(customer) => <CustomerForm customer={customer} />}
    </RecordGuard>
  );
}
