import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { usePersonName } from "@/hooks/use-people";
import { useTeamName } from "@/hooks/use-teams";
import { joinDetails } from "@/lib/format";
import { describeImportProblem } from "@/lib/import-problem";
import {
  type AcceptedRow,
  type CustomerType,
  type FieldChange,
  type ImportDefaults,
  type ImportRow,
  type ProblemRow,
  type Role,
} from "@domain";

interface AddedRowProps {
  label: string;
  values: ImportRow & ImportDefaults;
}

/** Shows the values as they were read, so that a wrongly matched column stands out. */
export function AddedRow({ label, values }: AddedRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const getPersonName = usePersonName();
  const getTeamName = useTeamName();
  const { sku, unit, unit_price, code, phone, area, owner_id, email, role, team_id } = values;
  const owner = values.owner ?? (owner_id && getPersonName(owner_id));
  const team = values.team ?? (team_id && getTeamName(team_id));
  return (
    <ListRow
      title={label}
      subtitle={joinDetails(sku, unit, code, phone, area, owner, email, role && t(`roles.${role}`), team)}
      trailing={unit_price !== undefined && <Text variant="label">{formatMoney(unit_price)}</Text>}
    />
  );
}

export function ChangedRow({ outcome: { label, changes } }: { outcome: AcceptedRow }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const getPersonName = usePersonName();
  const getTeamName = useTeamName();

  function formatValue(field: FieldChange["field"], value: FieldChange["to"]): string {
    if (value === null || value === "") return t("imports.emptyValue");
    if (typeof value === "number") return formatMoney(value);
    if (field === "owner") return getPersonName(value);
    if (field === "team") return getTeamName(value);
    if (field === "type") return t(`customers.types.${value as CustomerType}`);
    return field === "role" ? t(`roles.${value as Role}`) : value;
  }

  return (
    <ListRow title={label}>
      {changes.map(({ field, from, to }) => (
        <Text key={field} variant="small" numberOfLines={4}>
          {t("imports.change", {
            field: t(`imports.fields.${field}`),
            from: formatValue(field, from),
            to: formatValue(field, to),
          })}
        </Text>
      ))}
    </ListRow>
  );
}

export function SkippedRow({ row: { line, cells, problems } }: { row: ProblemRow }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow title={t("imports.line", { line })} subtitle={joinDetails(...cells)}>
      {problems.map((problem, index) => (
        <Text key={index} variant="small" color="danger">
          {describeImportProblem(problem)}
        </Text>
      ))}
    </ListRow>
  );
}
