import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { clamp } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldErrorText } from "@/components/forms/field";
import { IconButton } from "@/components/ui/icon-button";
import { Input } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useServices } from "@/contexts/services-context";
import { joinDetails } from "@/lib/format";
import { computeLineTotal, LIMITS, typedLineSchema, type TypedLine } from "@domain";
import { LineHeading } from "./order-lines";

/** The line's fields are separate props, so that editing one line renders no other. */
interface LineEditorProps extends TypedLine {
  index: number;
  /** A null `line` removes it. */
  onChange: (index: number, line: TypedLine | null) => void;
}

export const LineEditor = memo(function LineEditor({ index, onChange, ...line }: LineEditorProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { playHaptic } = useServices();
  const { data: validLine, error } = typedLineSchema.safeParse(line);
  const issue = error?.issues[0];

  function stepQuantity(step: number): void {
    playHaptic("selection");
    onChange(index, {
      ...line,
      qty: String(clamp((parseInt(line.qty, 10) || 0) + step, 1, LIMITS.quantity)),
    });
  }

  return (
    <View role="group" aria-label={line.name} className="gap-2 border-x border-b border-border bg-card p-3">
      <LineHeading
        name={line.name}
        details={joinDetails(line.sku, `${formatMoney(line.unit_price)} / ${line.unit}`)}
        amount={validLine && computeLineTotal(validLine)}
      />
      <View className="flex-row items-center gap-2">
        <Input
          label={t("orders.quantity")}
          value={line.qty}
          onChangeText={(qty) => onChange(index, { ...line, qty })}
          isInvalid={issue?.path[0] === "qty"}
          inputMode="numeric"
          selectTextOnFocus
          className="flex-[4]"
          inputClassName="px-0 text-center font-bold"
          leading={
            <IconButton icon={IconMinus} label={t("orders.decrease")} onPress={() => stepQuantity(-1)} />
          }
          trailing={
            <IconButton icon={IconPlus} label={t("orders.increase")} onPress={() => stepQuantity(1)} />
          }
        />
        <Input
          label={t("orders.discount")}
          value={line.discount_pct}
          onChangeText={(discount_pct) => onChange(index, { ...line, discount_pct })}
          isInvalid={issue?.path[0] === "discount_pct"}
          inputMode="decimal"
          selectTextOnFocus
          className="flex-[3]"
          inputClassName="pr-0 font-bold"
          trailing={
            <Text variant="small" color="neutral" className="pr-2.5">
              {t("orders.percentOff")}
            </Text>
          }
        />
        <IconButton
          icon={IconTrash}
          color="neutral"
          label={t("orders.removeLine")}
          className="-mr-2"
          onPress={() => onChange(index, null)}
        />
      </View>
      <FieldErrorText error={issue} />
    </View>
  );
});
