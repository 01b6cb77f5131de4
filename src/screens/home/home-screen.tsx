import type { ReactElement } from "react";
import { Screen } from "@/components/templates/screen";

export function HomeScreen(): ReactElement {
  return <Screen title="Home">{null}</Screen>;
}
