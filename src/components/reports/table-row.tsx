import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Text, type TextColor } from "@/components/ui/text";
import { joinDetails } from "@/lib/format";
import { mergeClasses } from "@/lib/merge-classes";

/** Widths in characters, on a 360-point screen at the default text size. */
const ROW_WIDTH = 39;
const NAME_WIDTH = 12;
const MIN_COLUMN_WIDTH = 9;

/** The values stand beside the name, in a row under the name, or each on a line of its own. */
type TableLayout = "inline" | "stacked" | "vertical";

const LAYOUT_CLASSES: Record<TableLayout, Record<"row" | "name" | "cells" | "cell", string>> = {
  inline: {
    row: "flex-row items-center",
    name: "w-[38%] py-1",
    cells: "flex-1 flex-row",
    cell: "min-h-11 flex-1 items-end justify-center",
  },
  stacked: { row: "pb-1", name: "pt-2", cells: "flex-row", cell: "min-h-11 flex-1 items-end justify-center" },
  vertical: {
    row: "pb-1",
    name: "pt-2",
    cells: "",
    cell: "min-h-11 flex-row items-center justify-between gap-2",
  },
};

export interface TableCell {
  /** The column's heading. */
  label: string;
  text: string;
  detail?: string;
  color?: TextColor;
  onPress?: () => void;
}

/** The most compact layout in which no value wraps or is cut. */
export function chooseTableLayout(rows: TableCell[][], fontScale: number): TableLayout {
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, ...rows.flat().map(({ text }) => text.length));
  const valuesWidth = columnWidth * (rows[0]?.length ?? 0) * fontScale;
  if (valuesWidth + NAME_WIDTH <= ROW_WIDTH) return "inline";
  return valuesWidth <= ROW_WIDTH ? "stacked" : "vertical";
}

/** Hidden from screen readers, to which every cell announces its own column. */
export function TableHeader({
  cells,
  layout,
}: {
  cells: TableCell[];
  layout: TableLayout;
}): ReactElement | null {
  if (layout === "vertical") return null;
  return (
    <View aria-hidden className="flex-row items-end border-b border-border px-3 py-1.5">
      {layout === "inline" && <View className={LAYOUT_CLASSES.inline.name} />}
      {cells.map(({ label }) => (
        <Text key={label} variant="caption" color="neutral" className="flex-1 pl-1 text-right font-medium">
          {label}
        </Text>
      ))}
    </View>
  );
}

interface TableRowProps {
  name: string;
  cells: TableCell[];
  layout: TableLayout;
  isTotal?: boolean;
}

function Cell({
  cell,
  name,
  layout,
  isTotal,
}: Omit<TableRowProps, "cells"> & { cell: TableCell }): ReactElement {
  const { label, text, detail, color, onPress } = cell;
  const accessibleName = `${name}, ${label}: ${joinDetails(text, detail)}`;
  const className = LAYOUT_CLASSES[layout].cell;
  const content = (
    <>
      {layout === "vertical" && (
        <Text variant="small" color="neutral" className="shrink">
          {label}
        </Text>
      )}
      <View className="items-end">
        <Text
          variant="small"
          color={color}
          className={mergeClasses("text-right", isTotal && "font-bold", onPress && "font-bold underline")}
        >
          {text}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="neutral" className="text-right">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      className={`${className} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible aria-label={accessibleName} className={className}>
      {content}
    </View>
  );
}

export function TableRow({ cells, ...rowProps }: TableRowProps): ReactElement {
  const { name, layout, isTotal } = rowProps;
  const classes = LAYOUT_CLASSES[layout];
  return (
    <View className={mergeClasses("border-b border-border px-3", classes.row, isTotal && "bg-stripe")}>
      <Text variant="label" numberOfLines={2} className={mergeClasses(classes.name, isTotal && "font-bold")}>
        {name}
      </Text>
      <View className={classes.cells}>
        {cells.map((cell) => (
          <Cell key={cell.label} cell={cell} {...rowProps} />
        ))}
      </View>
    </View>
  );
}
