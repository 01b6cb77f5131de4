import type { ReactElement } from "react";
import { ScopeCaption } from "@/components/figures/scope-caption";
import { useFormatter } from "@/contexts/formatter-context";
import type { ReportFilter } from "@domain";

/** "North · 1 Jan – 31 Jan" */
export function FilterCaption({ from, to, ...scope }: ReportFilter): ReactElement {
  const { formatDay, formatLongDay } = useFormatter();
  const period = from === to ? formatLongDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
  return <ScopeCaption scope={scope} detail={period} />;
}
