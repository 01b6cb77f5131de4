import IconUsersGroup from "@tabler/icons-react-native/IconUsersGroup";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldErrorText } from "@/components/forms/field";
import { SectionCard } from "@/components/ui/card";
import { Input } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { usePersonName } from "@/hooks/use-people";
import { parseAmount, type Profile, type TargetFormOutput, type TargetFormValues } from "@domain";

type TargetsControl = Control<TargetFormValues, unknown, TargetFormOutput>;

interface TargetFieldsProps {
  control: TargetsControl;
  reps: Profile[];
}

function TargetField({ control, repId }: { control: TargetsControl; repId: string }): ReactElement {
  const { t } = useTranslation();
  const name = usePersonName()(repId);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name: `amounts.${repId}`, defaultValue: "" });
  return (
    <View className="gap-1 border-b border-border px-3 py-2">
      <View className="flex-row items-center gap-3">
        <Text variant="item" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <Input
          ref={ref}
          label={name}
          value={value}
          placeholder={t("targets.placeholder")}
          inputMode="decimal"
          selectTextOnFocus
          isInvalid={invalid}
          onChangeText={onChange}
          onBlur={onBlur}
          className="w-1/2"
          inputClassName="text-right"
        />
      </View>
      <FieldErrorText error={error} />
    </View>
  );
}

function TargetTotal({ control, reps }: TargetFieldsProps): ReactElement {
  const { formatMoney } = useFormatter();
  const texts = useWatch({ control, name: "amounts" });
  return (
    <Text variant="label" className="font-bold">
      {formatMoney(sumBy(reps, ({ id }) => parseAmount(texts[id] ?? "") ?? 0))}
    </Text>
  );
}

export function TeamTargetsCard({
  control,
  reps,
  teamName,
}: TargetFieldsProps & { teamName: string }): ReactElement {
  return (
    <SectionCard
      icon={IconUsersGroup}
      title={teamName}
      action={
        <View className="pr-3">
          <TargetTotal control={control} reps={reps} />
        </View>
      }
    >
      {reps.map(({ id }) => (
        <TargetField key={id} control={control} repId={id} />
      ))}
    </SectionCard>
  );
}

export function TargetsSummary({ control, reps }: TargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="label">{t("targets.companyTotal")}</Text>
      <TargetTotal control={control} reps={reps} />
    </View>
  );
}
