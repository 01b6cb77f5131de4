import { orderBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { SectionCard } from "@/components/ui/card";
import { EmptyNote } from "@/components/ui/empty-state";
import type { IconGlyph } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { usePersonName } from "@/hooks/use-people";
import { foldText, type Report, type ReportMeasures } from "@domain";
import { chooseTableLayout, TableHeader, TableRow, type TableCell } from "./table-row";

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 50;

export interface TableDefinition {
  title: string;
  icon: IconGlyph;
  note: string;
  /** Replaces the table when `hasData` is false for the total. */
  emptyText: string;
  hasData: (measures: ReportMeasures) => boolean;
  /** Rows are listed in descending order of this value. */
  getSortValue: (measures: ReportMeasures) => number;
  /** `repId` is undefined for the total. */
  buildCells: (measures: ReportMeasures, repId?: string) => TableCell[];
}

interface ReportTableProps {
  table: TableDefinition;
  report: Report;
}

function TableBody({ table, report }: ReportTableProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const getPersonName = usePersonName();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const rows = orderBy(
    report.rows,
    [table.getSortValue, ({ id }) => foldText(getPersonName(id))],
    ["desc", "asc"],
  )
    .slice(0, rowCount)
    .map((row) => ({ id: row.id, cells: table.buildCells(row, row.id) }));
  const totalCells = table.buildCells(report.total);
  const layout = chooseTableLayout([totalCells, ...rows.map(({ cells }) => cells)], fontScale);

  return (
    <>
      <TableHeader cells={totalCells} layout={layout} />
      {rows.length > 1 && <TableRow name={t("reports.total")} cells={totalCells} layout={layout} isTotal />}
      {rows.map(({ id, cells }) => (
        <TableRow key={id} name={getPersonName(id)} cells={cells} layout={layout} />
      ))}
      {report.rows.length > rowCount && (
        <View className="border-b border-border">
          <Button
            variant="link"
            size="small"
            label={t("common.showMore")}
            accessibleName={`${t("common.showMore")}: ${table.title}`}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        </View>
      )}
      <Text variant="caption" color="neutral" className="px-3 py-2">
        {table.note}
      </Text>
    </>
  );
}

export function ReportTable({ table, report }: ReportTableProps): ReactElement {
  return (
    <SectionCard icon={table.icon} title={table.title}>
      {table.hasData(report.total) ? (
        <TableBody table={table} report={report} />
      ) : (
        <EmptyNote text={table.emptyText} />
      )}
    </SectionCard>
  );
}
