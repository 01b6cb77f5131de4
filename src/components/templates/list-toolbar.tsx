import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { ChoiceGroup, type ChoiceGroupProps } from "@/components/ui/choice-group";
import { SearchInput, type SearchInputProps } from "@/components/ui/search-input";
import { FilterButton, FilterChips, type ListFilter } from "./list-filters";

export interface ListToolbarProps<Mode extends string> {
  search?: SearchInputProps;
  /** The filter that is always in view. */
  mainFilter?: ChoiceGroupProps<Mode>;
  /** The filters behind the filter button. */
  filters?: ListFilter[];
}

export function ListToolbar<Mode extends string>({
  search,
  mainFilter,
  filters = [],
}: ListToolbarProps<Mode>): ReactElement {
  const mainFilterRow = mainFilter && (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="grow"
    >
      <View className="grow">
        <ChoiceGroup {...mainFilter} isSingleLine />
      </View>
    </ScrollView>
  );
  return (
    <>
      {(search || mainFilter || filters.length > 0) && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">{search ? <SearchInput {...search} /> : mainFilterRow}</View>
          {filters.length > 0 && <FilterButton filters={filters} />}
        </View>
      )}
      {search && mainFilterRow}
      <FilterChips filters={filters} />
    </>
  );
}
