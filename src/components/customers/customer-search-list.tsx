import IconBuildingStore from "@tabler/icons-react-native/IconBuildingStore";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RecordList } from "@/components/templates/record-list";
import type { RowSelection } from "@/components/ui/list-row";
import { SearchInput } from "@/components/ui/search-input";
import { useActor } from "@/contexts/account-context";
import { useCustomerSearch } from "@/hooks/customers/use-customer-search";
import { useNetworkStatus } from "@/hooks/data/use-network-status";
import type { Customer } from "@domain";
import { CustomerRow } from "./customer-row";

interface CustomerSearchListProps {
  /** By default, every customer that the user may read; offline, the user's own. */
  ownerId?: string;
  /** For choosing one customer. */
  onPick?: (customer: Customer) => unknown;
  /** For choosing several. */
  getSelection?: (customer: Customer) => RowSelection;
}

/** A search box above a list of customers. It fills its parent, such as a tall sheet. */
export function CustomerSearchList({ ownerId, onPick, getSelection }: CustomerSearchListProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const isOnline = useNetworkStatus() === "online";
  const [searchText, setSearchText] = useState("");
  const customers = useCustomerSearch({ ownerId: ownerId ?? (isOnline ? undefined : actor.id), searchText });
  return (
    <>
      <View className="border-b border-border p-3">
        <SearchInput
          placeholder={t("customers.searchPlaceholder")}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <RecordList
        query={customers}
        isFiltered={searchText !== ""}
        getSelection={getSelection}
        renderRow={(customer) => (
          <CustomerRow customer={customer} onPress={onPick && (() => onPick(customer))} />
        )}
        empty={{ icon: IconBuildingStore, title: t("customers.noneYet") }}
      />
    </>
  );
}
