import { useSyncExternalStore, type ReactElement } from "react";
import { getCondition, setCondition, subscribeToConditions } from "../stand-ins/conditions";
import { RadioGroup } from "./radio-group";
import { Section } from "./section";

const OPTIONS = [
  { value: "granted", label: "Granted" },
  { value: "denied", label: "Denied" },
  { value: "no-fix", label: "No fix" },
] as const;

export function LocationSection(): ReactElement {
  const condition = useSyncExternalStore(subscribeToConditions, () => getCondition("location"));
  return (
    <Section title="Location">
      <RadioGroup options={OPTIONS} value={condition} onChange={(value) => setCondition("location", value)} />
    </Section>
  );
}
