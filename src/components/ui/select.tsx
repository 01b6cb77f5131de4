import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useDisclosure } from "@/hooks/use-disclosure";
import { matchesSearch } from "@domain";
import { EmptyNote } from "./empty-state";
import { ListRow, RowSelectionContext, type RowSelection } from "./list-row";
import type { Option } from "./option";
import { SearchInput } from "./search-input";
import { SelectTrigger } from "./select-trigger";
import { Sheet } from "./sheet";

const MAX_UNSEARCHED_OPTION_COUNT = 10;

export function OptionRow({ option, selection }: { option: Option; selection: RowSelection }): ReactElement {
  return (
    <RowSelectionContext value={selection}>
      <ListRow title={option.label} subtitle={option.description} />
    </RowSelectionContext>
  );
}

interface SearchableOptionsProps<Value extends string> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchableOptions<Value extends string>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  return (
    <>
      <View className="border-b border-border p-3">
        <SearchInput placeholder={t("common.search")} value={searchText} onChange={setSearchText} />
      </View>
      <FlashList
        data={options.filter(({ label }) => matchesSearch({ name: label }, searchText))}
        keyExtractor={({ value }) => value}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<EmptyNote text={t("common.noMatches")} />}
      />
    </>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  isInvalid?: boolean;
  onChange: (value: Value) => unknown;
}

/** One choice from a sheet of options, with a search box when there are many. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...triggerProps
}: SelectProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;

  function renderOption(option: Option<Value>): ReactElement {
    function selectOption(): unknown {
      sheet.close();
      return onChange(option.value);
    }
    return (
      <OptionRow
        option={option}
        selection={{ role: "radio", isSelected: option.value === value, onToggle: selectOption }}
      />
    );
  }

  return (
    <>
      <SelectTrigger
        {...triggerProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={triggerProps.label} isTall={isSearchable} onClose={sheet.close}>
          {isSearchable ? (
            <SearchableOptions options={options} renderOption={renderOption} />
          ) : (
            options.map((option) => <View key={option.value}>{renderOption(option)}</View>)
          )}
        </Sheet>
      )}
    </>
  );
}
