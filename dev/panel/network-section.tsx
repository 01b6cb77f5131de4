import { useSyncExternalStore, type ReactElement } from "react";
import { getCondition, setCondition, subscribeToConditions } from "../stand-ins/conditions";
import { RadioGroup } from "./radio-group";
import { Section } from "./section";

const OPTIONS = [
  { value: "online", label: "Online" },
  { value: "offline", label: "Offline" },
  { value: "unreachable", label: "Server unreachable" },
  { value: "insecure", label: "Wrong server key" },
] as const;

export function NetworkSection(): ReactElement {
  const condition = useSyncExternalStore(subscribeToConditions, () => getCondition("network"));
  return (
    <Section title="Network">
      <RadioGroup options={OPTIONS} value={condition} onChange={(value) => setCondition("network", value)} />
    </Section>
  );
}
