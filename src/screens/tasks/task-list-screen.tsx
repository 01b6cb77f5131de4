import type { ReactElement } from "react";
import { Screen } from "@/components/templates/screen";

export function TaskListScreen(): ReactElement {
  return <Screen title="Tasks">{null}</Screen>;
}
