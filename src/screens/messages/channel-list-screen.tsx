import type { ReactElement } from "react";
import { Screen } from "@/components/templates/screen";

export function ChannelListScreen(): ReactElement {
  return <Screen title="Team">{null}</Screen>;
}
