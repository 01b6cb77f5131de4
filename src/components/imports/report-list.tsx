import { FlashList } from "@shopify/flash-list";
import { keyBy } from "es-toolkit";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/card";
import { EmptyNote } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/colors";
import { useFormatter } from "@/contexts/formatter-context";
import { mergeClasses } from "@/lib/merge-classes";
import type { AcceptedRow, ImportJob, ImportReport, ProblemRow } from "@domain";
import { AddedRow, ChangedRow, SkippedRow } from "./report-rows";

const GROUPS = ["added", "changed", "skipped"] as const;
const GROUP_TONES = { added: "success", changed: "info", skipped: "danger" } satisfies Record<string, Tone>;

interface ReportListProps {
  report: ImportReport;
  job: ImportJob;
  isFinished: boolean;
}

/** The counts of added, changed and skipped rows, each of which selects its list. It fills its parent. */
export function ReportList({ report, job: { rows, defaults }, isFinished }: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [selectedGroup, setSelectedGroup] = useState(
    GROUPS.find((group) => report[group].length > 0) ?? "added",
  );
  const rowByLine = useMemo(() => keyBy(rows, ({ line }) => line), [rows]);

  function renderRow(item: AcceptedRow | ProblemRow): ReactElement {
    if ("problems" in item) return <SkippedRow row={item} />;
    const row = rowByLine[item.line];
    return item.status === "added" && row ? (
      <AddedRow label={item.label} values={{ ...defaults, ...row }} />
    ) : (
      <ChangedRow outcome={item} />
    );
  }

  return (
    <Card className="flex-1">
      <View role="radiogroup" aria-label={t("common.show")} className="flex-row">
        {GROUPS.map((group) => {
          const count = report[group].length;
          const label = t(`imports.${isFinished ? "groups" : "plannedGroups"}.${group}`);
          return (
            <Pressable
              key={group}
              role="radio"
              aria-checked={group === selectedGroup}
              aria-label={`${label}: ${formatNumber(count)}`}
              onPress={() => setSelectedGroup(group)}
              className={mergeClasses(
                "flex-1 items-center border-b-[3px] py-2 active:bg-muted",
                group === selectedGroup ? "border-success-accent" : "border-border",
              )}
            >
              <Text variant="title" color={count > 0 ? GROUP_TONES[group] : "neutral"}>
                {formatNumber(count)}
              </Text>
              <Text variant="label">{label}</Text>
            </Pressable>
          );
        })}
      </View>
      <FlashList<AcceptedRow | ProblemRow>
        key={selectedGroup}
        tabIndex={0}
        data={report[selectedGroup]}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item, index }) => (
          <View className={index % 2 === 0 ? "bg-card" : "bg-stripe"}>{renderRow(item)}</View>
        )}
        ListEmptyComponent={<EmptyNote text={t("imports.noRows")} />}
      />
    </Card>
  );
}
