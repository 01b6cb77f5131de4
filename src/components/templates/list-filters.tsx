import IconFilter from "@tabler/icons-react-native/IconFilter";
import IconX from "@tabler/icons-react-native/IconX";
import { xor } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CountBadge } from "@/components/ui/badge";
import { ButtonRow } from "@/components/ui/button-row";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import type { Option } from "@/components/ui/option";
import { SectionHeading } from "@/components/ui/section-heading";
import { OptionRow } from "@/components/ui/select";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useDisclosure } from "@/hooks/use-disclosure";

export interface ListFilter {
  label: string;
  options: readonly Option[];
  /** Empty when the filter is off. */
  values: string[];
  allowsMany?: boolean;
  onChange: (values: string[]) => void;
}

function FilterOptions({
  filter: { label, options, values, allowsMany, onChange },
}: {
  filter: ListFilter;
}): ReactElement {
  function toggleValue(value: string): void {
    onChange(allowsMany || values.includes(value) ? xor(values, [value]) : [value]);
  }
  return (
    <View role="group" aria-label={label}>
      <SectionHeading title={label} />
      {options.map((option) => (
        <OptionRow
          key={option.value}
          option={option}
          selection={{
            role: allowsMany ? "checkbox" : "radio",
            isSelected: values.includes(option.value),
            onToggle: () => toggleValue(option.value),
          }}
        />
      ))}
    </View>
  );
}

export function FilterButton({ filters }: { filters: ListFilter[] }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const clearFilters = () => filters.forEach(({ onChange }) => onChange([]));
  return (
    <View>
      <IconButton
        icon={IconFilter}
        label={t("common.filters")}
        onPress={sheet.open}
        className="h-12 w-12 border border-border bg-input"
      />
      <CountBadge count={filters.filter(({ values }) => values.length > 0).length} />
      {sheet.isOpen && (
        <Sheet
          title={t("common.filters")}
          onClose={sheet.close}
          footer={
            <ButtonRow
              buttons={[
                { label: t("common.clear"), variant: "outline", onPress: clearFilters },
                { label: t("common.done"), onPress: sheet.close },
              ]}
            />
          }
        >
          {filters
            .filter(({ options }) => options.length > 0)
            .map((filter) => (
              <FilterOptions key={filter.label} filter={filter} />
            ))}
        </Sheet>
      )}
    </View>
  );
}

export function FilterChips({ filters }: { filters: ListFilter[] }): ReactElement | null {
  const { t } = useTranslation();
  const activeFilters = filters.filter(({ values }) => values.length > 0);
  if (activeFilters.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {activeFilters.map(({ label, options, values, onChange }) => {
        const text =
          options
            .filter(({ value }) => values.includes(value))
            .map((option) => option.label)
            .join(", ") || label;
        return (
          <Pressable
            key={label}
            role="button"
            aria-label={t("common.removeFilter", { name: text })}
            hitSlop={6}
            onPress={() => onChange([])}
            className="min-h-8 max-w-full flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3 active:opacity-70"
          >
            <Text variant="small" numberOfLines={1} className="shrink">
              {text}
            </Text>
            <Icon glyph={IconX} size={14} />
          </Pressable>
        );
      })}
    </View>
  );
}
