import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { addMonths, type MonthKey } from "@domain";

interface MonthStepperProps {
  month: MonthKey;
  isNextDisabled?: boolean;
  onChange: (month: MonthKey) => unknown;
}

export function MonthStepper({ month, isNextDisabled, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  return (
    <Card className="flex-row items-center">
      <IconButton
        icon={IconChevronLeft}
        label={t("dashboard.previousMonth")}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="heading" aria-live="polite" className="flex-1 text-center">
        {upperFirst(formatMonth(month))}
      </Text>
      <IconButton
        icon={IconChevronRight}
        label={t("dashboard.nextMonth")}
        isDisabled={isNextDisabled}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Card>
  );
}
