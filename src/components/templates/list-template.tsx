import IconPlus from "@tabler/icons-react-native/IconPlus";
import { xor } from "es-toolkit";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import type { RowSelection } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { ListToolbar, type ListToolbarProps } from "./list-toolbar";
import { RecordList, type RecordListProps } from "./record-list";
import { Screen } from "./screen";
import { SelectionBar, type BulkAction } from "./selection-bar";

interface ListTemplateProps<Item, Mode extends string>
  extends ListToolbarProps<Mode>, Omit<RecordListProps<Item>, "isFiltered" | "getSelection"> {
  title: string;
  headerActions?: ReactNode;
  /** Shown between the toolbar and the rows. */
  banner?: ReactNode;
  formatCount: (count: number) => string;
  /** For a paged list; see `useTotalCount`. */
  totalCount?: number;
  /** The round "+" button. */
  create?: { label: string; onPress: () => void };
  /** Adds "Select" to the header, and these actions to a bar. */
  bulkActions?: BulkAction<Item>[];
  isSelectable?: (item: Item) => boolean;
}

export function ListTemplate<Item extends { id: string }, Mode extends string>({
  title,
  headerActions,
  banner,
  formatCount,
  totalCount,
  create,
  bulkActions,
  isSelectable = () => true,
  search,
  mainFilter,
  filters = [],
  ...listProps
}: ListTemplateProps<Item, Mode>): ReactElement {
  const { t } = useTranslation();
  const { query } = listProps;
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectableItems = (bulkActions && query.data?.filter(isSelectable)) ?? [];
  const count = query.loadMore ? totalCount : query.data?.length;
  const isFiltered = Boolean(search?.value) || filters.some(({ values }) => values.length > 0);

  function getSelection(item: Item): RowSelection | null {
    if (!selectedIds || !isSelectable(item)) return null;
    return {
      role: "checkbox",
      isSelected: selectedIds.includes(item.id),
      onToggle: () => setSelectedIds(xor(selectedIds, [item.id])),
    };
  }

  const selectButton = (selectedIds || selectableItems.length > 0) && (
    <Button
      variant="link"
      size="small"
      label={t(selectedIds ? "common.cancel" : "common.select")}
      onPress={() => setSelectedIds(selectedIds ? null : [])}
    />
  );

  return (
    <Screen
      title={title}
      query={query}
      headerActions={
        <>
          {selectButton}
          {headerActions}
        </>
      }
    >
      <View className="flex-1 gap-3 p-4">
        <ListToolbar search={search} mainFilter={mainFilter} filters={filters} />
        {banner}
        <Card className="flex-1">
          <RecordList {...listProps} isFiltered={isFiltered} getSelection={getSelection} />
          {count !== undefined && count > 0 && (
            <View className="border-t border-border py-1.5">
              <Text variant="label" color="neutral" className="text-center">
                {formatCount(count)}
              </Text>
            </View>
          )}
        </Card>
        {create && !selectedIds && (
          <IconButton
            {...create}
            icon={IconPlus}
            color="on-fill"
            className="absolute bottom-7 right-6 h-14 w-14 rounded-full bg-success-fill shadow-md"
          />
        )}
      </View>
      {bulkActions && selectedIds && (
        <SelectionBar
          actions={bulkActions}
          selectedItems={selectableItems.filter(({ id }) => selectedIds.includes(id))}
          onSelectAll={() => setSelectedIds(selectableItems.map(({ id }) => id))}
          onFinish={() => setSelectedIds(null)}
        />
      )}
    </Screen>
  );
}
