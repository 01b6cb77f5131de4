import IconPlus from "@tabler/icons-react-native/IconPlus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ContactCard } from "@/components/customers/contact-card";
import { CustomerMenu } from "@/components/customers/customer-menu";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { CustomerOrdersCard } from "@/components/orders/customer-orders-card";
import { DetailTemplate } from "@/components/templates/detail-template";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { HeaderCard } from "@/components/ui/header-card";
import { CustomerVisitsCard } from "@/components/visits/customer-visits-card";
import { NextStepsCard } from "@/components/visits/next-steps-card";
import { StartVisitButton } from "@/components/visits/start-visit-button";
import { useCustomer } from "@/hooks/customers/use-customer";
import { joinDetails } from "@/lib/format";
import type { RouteProps } from "@/navigation/types";

export function CustomerScreen({ route, navigation }: RouteProps<"Customer">): ReactElement {
  const { t } = useTranslation();
  const { id, endedVisitId } = route.params;
  const query = useCustomer(id);
  return (
    <DetailTemplate
      title={t("customers.one")}
      query={query}
      renderHeaderActions={(customer) => <CustomerMenu customer={customer} />}
    >
      {(customer) => (
        <>
          <HeaderCard
            title={customer.name}
            subtitle={joinDetails(customer.code, t(`customers.types.${customer.type}`), customer.area)}
            leading={<Avatar name={customer.name} variant="header" />}
          >
            <UnsentMark recordId={id} />
            <View className="flex-row gap-2">
              <StartVisitButton customer={customer} className="flex-1" />
              <Button
                variant="outline"
                icon={IconPlus}
                label={t("customers.newOrder")}
                className="flex-1"
                onPress={() => navigation.navigate("OrderForm", { customerId: id })}
              />
            </View>
          </HeaderCard>
          {endedVisitId !== undefined && <NextStepsCard customer={customer} endedVisitId={endedVisitId} />}
          <ContactCard customer={customer} />
          <CustomerOrdersCard customer={customer} />
          <CustomerVisitsCard customer={customer} />
        </>
      )}
    </DetailTemplate>
  );
}
