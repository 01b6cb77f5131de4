import { useNavigation } from "@react-navigation/native";
import IconBuildingStore from "@tabler/icons-react-native/IconBuildingStore";
import IconTransfer from "@tabler/icons-react-native/IconTransfer";
import { compact, sortBy, uniq } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CustomerRow } from "@/components/customers/customer-row";
import type { ListFilter } from "@/components/templates/list-filters";
import { ListTemplate } from "@/components/templates/list-template";
import { usePersonFilter } from "@/components/templates/use-person-filter";
import { IconButton } from "@/components/ui/icon-button";
import { useActor } from "@/contexts/account-context";
import { buildCustomerQuery, useCustomerSearch } from "@/hooks/customers/use-customer-search";
import { useTotalCount } from "@/hooks/data/use-record-count";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import { mapQueryState } from "@/lib/query-state";
import { CUSTOMER_TYPES, foldText, isSupervisor, type Customer } from "@domain";

const SCOPES = ["mine", "all"] as const;

/** Filters for the user's own customers, which are all on the phone. */
function useOwnCustomerFilters(): [filters: ListFilter[], matchesFilters: (customer: Customer) => boolean] {
  const { t } = useTranslation();
  const customers = useWorkingSet("customers").data ?? [];
  const [types, setTypes] = useState<string[]>([]);
  const [areas, setAreas] = useState<string[]>([]);

  const typeOptions = CUSTOMER_TYPES.map((value) => ({ value, label: t(`customers.types.${value}`) }));
  const areaOptions = compact(uniq(customers.map(({ area }) => area))).map((value) => ({
    value,
    label: value,
  }));
  return [
    [
      {
        label: t("customers.type"),
        options: typeOptions,
        values: types,
        onChange: setTypes,
        allowsMany: true,
      },
      {
        label: t("customers.area"),
        options: sortBy(areaOptions, [({ label }) => foldText(label)]),
        values: areas,
        onChange: setAreas,
        allowsMany: true,
      },
    ],
    ({ type, area }) =>
      (types.length === 0 || types.includes(type)) && (areas.length === 0 || areas.includes(area)),
  ];
}

export function CustomerListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const canSeeAll = isSupervisor(actor);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(canSeeAll ? "all" : "mine");
  const [searchText, setSearchText] = useState("");
  const [ownFilters, matchesOwnFilters] = useOwnCustomerFilters();
  const ownerFilter = usePersonFilter();

  const search = { ownerId: scope === "mine" ? actor.id : ownerFilter.values[0], searchText };
  const customers = useCustomerSearch(search);
  const totalCount = useTotalCount(buildCustomerQuery(actor, { ...search, searchText: "" }), customers);
  const create = { label: t("customers.add"), onPress: () => navigation.navigate("CustomerForm") };
  const scopeOptions = SCOPES.map((value) => ({ value, label: t(`common.${value}`) }));

  return (
    <ListTemplate
      title={t("tabs.Customers")}
      headerActions={
        canSeeAll && (
          <IconButton
            icon={IconTransfer}
            label={t("customers.handOver")}
            onPress={() => navigation.navigate("Handover")}
          />
        )
      }
      query={
        scope === "mine" ? mapQueryState(customers, (items) => items.filter(matchesOwnFilters)) : customers
      }
      search={{ placeholder: t("customers.searchPlaceholder"), value: searchText, onChange: setSearchText }}
      mainFilter={
        canSeeAll
          ? { label: t("common.show"), options: scopeOptions, value: scope, onChange: setScope }
          : undefined
      }
      filters={scope === "mine" ? ownFilters : [ownerFilter]}
      renderRow={(customer) => (
        <CustomerRow
          customer={customer}
          onPress={() => navigation.navigate("Customer", { id: customer.id })}
        />
      )}
      formatCount={(count) => t("customers.count", { count })}
      totalCount={searchText === "" ? totalCount : undefined}
      create={create}
      empty={{ icon: IconBuildingStore, title: t("customers.empty"), description: t("customers.emptyHint") }}
    />
  );
}
