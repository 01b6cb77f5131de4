import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useScopeName } from "@/hooks/figures/use-scope-name";
import { joinDetails } from "@/lib/format";
import { getMonthKey, type DayRange, type Scope } from "@domain";

/** Says whose records a list holds: "North · Oldest first". */
export function ScopeCaption({ scope, detail }: { scope: Scope; detail: string }): ReactElement {
  return (
    <Text variant="label" color="neutral" numberOfLines={2}>
      {joinDetails(useScopeName(scope), detail)}
    </Text>
  );
}

/** For the records of one day or one month: "North · January". */
export function PeriodCaption({ from, to, ...scope }: DayRange & Scope): ReactElement {
  const { formatLongDay, formatMonth } = useFormatter();
  const period = from === to ? formatLongDay(from) : upperFirst(formatMonth(getMonthKey(from)));
  return <ScopeCaption scope={scope} detail={period} />;
}
