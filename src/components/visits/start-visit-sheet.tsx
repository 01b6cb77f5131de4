import { useNavigation } from "@react-navigation/native";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CustomerSearchList } from "@/components/customers/customer-search-list";
import { RoundRow } from "@/components/plans/round-row";
import { Button } from "@/components/ui/button";
import { SectionHeading } from "@/components/ui/section-heading";
import { Sheet } from "@/components/ui/sheet";
import { useRound } from "@/hooks/visits/use-round";
import { useStartVisit } from "@/hooks/visits/use-start-visit";
import { isPlanned, type Customer } from "@domain";

/** Offers the shops that are still to visit today, and then any customer. */
export function StartVisitSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startVisit = useStartVisit();
  const plannedVisits = useRound().data?.filter(isPlanned) ?? [];
  const [isSearching, setIsSearching] = useState(false);

  function pickCustomer(customer: Customer): Promise<void> {
    onClose();
    return startVisit(customer);
  }

  function addCustomer(): void {
    onClose();
    navigation.navigate("CustomerForm");
  }

  if (isSearching || plannedVisits.length === 0) {
    return (
      <Sheet
        title={t("visits.start")}
        isTall
        onClose={onClose}
        footer={<Button variant="outline" icon={IconPlus} label={t("customers.add")} onPress={addCustomer} />}
      >
        <CustomerSearchList onPick={pickCustomer} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t("visits.start")}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon={IconSearch}
          label={t("plans.anotherCustomer")}
          onPress={() => setIsSearching(true)}
        />
      }
    >
      <SectionHeading title={t("plans.todaysPlan")} />
      {plannedVisits.map((visit) => (
        <RoundRow key={visit.id} visit={visit} onPickCustomer={pickCustomer} />
      ))}
    </Sheet>
  );
}
