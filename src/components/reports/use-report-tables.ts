import { useNavigation } from "@react-navigation/native";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import IconReceipt from "@tabler/icons-react-native/IconReceipt";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import IconTargetArrow from "@tabler/icons-react-native/IconTargetArrow";
import { sumBy } from "es-toolkit";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/contexts/formatter-context";
import type { Formatter } from "@/lib/format";
import {
  countVisits,
  getAverageVisitDuration,
  getBookedAmount,
  getOrderTakenShare,
  isWholeMonth,
  REPORT_FLAGS,
  type ReportFilter,
  type ReportFlag,
  type ReportMeasures,
} from "@domain";
import type { TableDefinition } from "./report-table";

const NO_VALUE = "–";
const ORDER_GROUPS = ["approved", "awaiting", "rejected"] as const;

function defineOrderTable(t: TFunction, { formatMoney }: Formatter): TableDefinition {
  return {
    title: t("tabs.Orders"),
    icon: IconReceipt,
    note: t("reports.orders.note"),
    emptyText: t("reports.orders.empty"),
    hasData: ({ totals }) => ORDER_GROUPS.some((group) => totals[`${group}_order_count`] > 0),
    getSortValue: ({ totals }) => getBookedAmount(totals),
    buildCells: ({ totals }) =>
      ORDER_GROUPS.map((group) => ({
        label: t(`reports.orders.${group}`),
        text: formatMoney(totals[`${group}_amount`]),
        detail: t("orders.count", { count: totals[`${group}_order_count`] }),
        color: totals[`${group}_order_count`] > 0 ? "foreground" : "neutral",
      })),
  };
}

function defineTargetTable(t: TFunction, { formatMoney, formatPercent }: Formatter): TableDefinition {
  return {
    title: t("dashboard.targetProgress"),
    icon: IconTargetArrow,
    note: t("reports.targets.note"),
    emptyText: t("dashboard.noTarget"),
    hasData: ({ target }) => target !== null,
    getSortValue: ({ target }) => target?.progress ?? -1,
    buildCells: ({ target }) => [
      {
        label: t("reports.targets.amount"),
        text: target ? formatMoney(target.amount) : t("dashboard.noTarget"),
        color: target ? "foreground" : "neutral",
      },
      {
        label: t("reports.targets.reached"),
        text: target ? formatPercent(target.progress) : NO_VALUE,
        color: target && target.progress >= 1 ? "success" : "foreground",
      },
    ],
  };
}

function defineVisitTable(t: TFunction, formatter: Formatter): TableDefinition {
  const { formatDuration, formatNumber, formatPercent } = formatter;
  return {
    title: t("visits.title"),
    icon: IconRoute,
    note: t("reports.visits.note"),
    emptyText: t("reports.visits.empty"),
    hasData: ({ totals }) => countVisits(totals) > 0,
    getSortValue: ({ totals }) => totals.completed_visit_count,
    buildCells({ totals }) {
      const durationMs = getAverageVisitDuration(totals);
      const share = getOrderTakenShare(totals);
      return [
        {
          label: t("reports.visits.completed"),
          text: formatNumber(totals.completed_visit_count),
          detail: t("reports.visits.ofTotal", { total: countVisits(totals) }),
        },
        {
          label: t("reports.visits.averageDuration"),
          text: durationMs === null ? NO_VALUE : formatDuration(durationMs),
        },
        { label: t("reports.visits.withOrder"), text: share === null ? NO_VALUE : formatPercent(share) },
      ];
    },
  };
}

function countFlags({ totals }: ReportMeasures): number {
  return sumBy(REPORT_FLAGS, (flag) => totals[`${flag}_visit_count`]);
}

function defineFlagTable(
  t: TFunction,
  { formatNumber }: Formatter,
  openVisits: (flag: ReportFlag, repId?: string) => void,
): TableDefinition {
  return {
    title: t("reports.flags.title"),
    icon: IconFlag,
    note: t("reports.flags.note"),
    emptyText: t("reports.flags.empty"),
    hasData: (measures) => countFlags(measures) > 0,
    getSortValue: countFlags,
    buildCells: ({ totals }, repId) =>
      REPORT_FLAGS.map((flag) => {
        const count = totals[`${flag}_visit_count`];
        return {
          label: t(`reports.flags.names.${flag}`),
          text: formatNumber(count),
          color: count > 0 ? "warning" : "neutral",
          onPress: count > 0 ? () => openVisits(flag, repId) : undefined,
        };
      }),
  };
}

function defineTaskTable(t: TFunction, { formatNumber }: Formatter): TableDefinition {
  return {
    title: t("tabs.Tasks"),
    icon: IconChecklist,
    note: t("reports.tasks.note"),
    emptyText: t("reports.tasks.empty"),
    hasData: ({ totals, overdueTaskCount }) => totals.done_task_count + overdueTaskCount > 0,
    getSortValue: ({ overdueTaskCount }) => overdueTaskCount,
    buildCells: ({ totals, overdueTaskCount }) => [
      { label: t("reports.tasks.done"), text: formatNumber(totals.done_task_count) },
      {
        label: t("reports.tasks.overdue"),
        text: formatNumber(overdueTaskCount),
        color: overdueTaskCount > 0 ? "danger" : "neutral",
      },
    ],
  };
}

export function useReportTables(filter: ReportFilter): TableDefinition[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();

  function openFlaggedVisits(flag: ReportFlag, ownerId = filter.ownerId): void {
    navigation.navigate("FlaggedVisits", { ...filter, ownerId, flag });
  }

  return [
    defineOrderTable(t, formatter),
    ...(isWholeMonth(filter) ? [defineTargetTable(t, formatter)] : []),
    defineVisitTable(t, formatter),
    defineFlagTable(t, formatter, openFlaggedVisits),
    defineTaskTable(t, formatter),
  ];
}
