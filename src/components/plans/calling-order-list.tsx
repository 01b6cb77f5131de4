import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";

interface CallingOrderListProps<Item> {
  items: Item[];
  getRowProps: (item: Item) => ListRowProps;
  onReorder: (items: Item[]) => void;
}

/** Numbered rows, each with a button that moves it up by one. */
export function CallingOrderList<Item extends { id: string }>({
  items,
  getRowProps,
  onReorder,
}: CallingOrderListProps<Item>): ReactElement[] {
  const { t } = useTranslation();

  function moveItem(item: Item, newIndex: number): void {
    const otherItems = items.filter(({ id }) => id !== item.id);
    onReorder([...otherItems.slice(0, newIndex), item, ...otherItems.slice(newIndex)]);
  }

  return items.map((item, index) => {
    const rowProps = getRowProps(item);
    return (
      <ListRow
        key={item.id}
        {...rowProps}
        leading={
          <Text variant="heading" color="success" className="min-w-5 text-center">
            {index + 1}
          </Text>
        }
        trailingControl={
          <>
            {index > 0 && (
              <IconButton
                icon={IconArrowUp}
                label={t("plans.moveEarlier", { name: rowProps.title })}
                onPress={() => moveItem(item, index - 1)}
              />
            )}
            {rowProps.trailingControl}
          </>
        }
      />
    );
  });
}
