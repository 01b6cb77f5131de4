import type { ReactElement } from "react";
import { Screen } from "@/components/templates/screen";

export function ReportScreen(): ReactElement {
  return <Screen title="Reports">{null}</Screen>;
}
