import IconPencilPlus from "@tabler/icons-react-native/IconPencilPlus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/forms/choice-field";
import { TextField } from "@/components/forms/text-field";
import { CardBody, SectionCard } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { usePersonOptions } from "@/hooks/use-people";
import { useTeamOptions } from "@/hooks/use-teams";
import { CUSTOMER_TYPES, ROLES, type ImportField, type ImportKind } from "@domain";
import type { SettingsControl } from "./settings-form";

const DEFAULTABLE_FIELDS = {
  products: ["unit"],
  customers: ["owner", "type"],
  users: ["team", "role"],
} as const satisfies Record<ImportKind, ImportField[]>;

interface DefaultsCardProps {
  kind: ImportKind;
  control: SettingsControl;
  hasMissingValues: (field: ImportField) => boolean;
}

/** Lets the admin choose once each value that the file lacks. */
export function DefaultsCard({ kind, control, hasMissingValues }: DefaultsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const ownerOptions = usePersonOptions();
  const teamOptions = useTeamOptions();
  const typeOptions = CUSTOMER_TYPES.map((value) => ({ value, label: t(`customers.types.${value}`) }));
  const roleOptions = ROLES.map((value) => ({ value, label: t(`roles.${value}`) }));
  const choices = {
    owner: { name: "defaults.owner_id", presentation: "sheet", options: ownerOptions },
    team: { name: "defaults.team_id", presentation: "sheet", options: teamOptions },
    type: { name: "defaults.type", presentation: "inline", options: typeOptions },
    role: { name: "defaults.role", presentation: "inline", options: roleOptions },
  } as const;

  const fields = DEFAULTABLE_FIELDS[kind].filter(hasMissingValues);
  if (fields.length === 0) return null;

  return (
    <SectionCard icon={IconPencilPlus} title={t("imports.defaults")}>
      <CardBody>
        <Text variant="small" color="neutral">
          {t(`imports.${kind}.defaultsHint`)}
        </Text>
        {fields.map((field) => {
          const label = t(`imports.defaultFields.${field}`);
          return field === "unit" ? (
            <TextField
              key={field}
              control={control}
              label={label}
              name="defaults.unit"
              hint={t("catalog.unitHint")}
              autoCapitalize="none"
            />
          ) : (
            <ChoiceField key={field} control={control} label={label} {...choices[field]} />
          );
        })}
      </CardBody>
    </SectionCard>
  );
}
