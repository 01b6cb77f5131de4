import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import IconX from "@tabler/icons-react-native/IconX";
import { xorBy } from "es-toolkit";
import type { ReactElement } from "react";
import type { FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CustomerSearchList } from "@/components/customers/customer-search-list";
import { FieldErrorText } from "@/components/forms/field";
import { Button } from "@/components/ui/button";
import { CardBody, SectionCard } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import type { ListRowProps } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useDisclosure } from "@/hooks/use-disclosure";
import { joinDetails } from "@/lib/format";
import type { Customer } from "@domain";
import { CallingOrderList } from "./calling-order-list";

interface PlanCustomersCardProps {
  /** In calling order. */
  customers: Customer[];
  /** Whose customers the picker offers. Undefined for all that the user may read. */
  ownerId: string | undefined;
  error: Pick<FieldError, "message"> | undefined;
  /** Why a customer will not be planned. */
  getWarning: (customer: Customer) => string | null;
  onChange: (customers: Customer[]) => void;
}

export function PlanCustomersCard({
  customers,
  ownerId,
  error,
  getWarning,
  onChange,
}: PlanCustomersCardProps): ReactElement {
  const { t } = useTranslation();
  const picker = useDisclosure();

  function toggleCustomer(customer: Customer): void {
    onChange(xorBy(customers, [customer], ({ id }) => id));
  }

  function getRowProps(customer: Customer): ListRowProps {
    const { name, area } = customer;
    const warning = getWarning(customer);
    return {
      title: name,
      subtitle: area,
      trailingControl: (
        <IconButton
          icon={IconX}
          label={t("plans.removeCustomer", { name })}
          onPress={() => toggleCustomer(customer)}
        />
      ),
      children: warning !== null && (
        <Text variant="caption" color="warning">
          {warning}
        </Text>
      ),
    };
  }

  return (
    <SectionCard icon={IconRoute} title={t("plans.callingOrder")}>
      <CallingOrderList items={customers} getRowProps={getRowProps} onReorder={onChange} />
      <CardBody>
        <Button variant="outline" icon={IconPlus} label={t("plans.addCustomers")} onPress={picker.open} />
        <FieldErrorText error={error} />
      </CardBody>
      {picker.isOpen && (
        <Sheet
          title={t("plans.addCustomers")}
          isTall
          onClose={picker.close}
          footer={
            <Button
              label={joinDetails(t("common.done"), t("common.selectedCount", { count: customers.length }))}
              onPress={picker.close}
            />
          }
        >
          <CustomerSearchList
            ownerId={ownerId}
            getSelection={(customer) => ({
              role: "checkbox",
              isSelected: customers.some(({ id }) => id === customer.id),
              onToggle: () => toggleCustomer(customer),
            })}
          />
        </Sheet>
      )}
    </SectionCard>
  );
}
