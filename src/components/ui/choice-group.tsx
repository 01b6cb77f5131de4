import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import { useAction, type Action } from "@/hooks/use-action";
import { mergeClasses } from "@/lib/merge-classes";
import type { Option } from "./option";
import { Text } from "./text";

export interface ChoiceGroupProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

function Choice({
  label,
  isSelected,
  onSelect,
}: {
  label: string;
  isSelected: boolean;
  onSelect: Action;
}): ReactElement {
  const [runAction] = useAction(onSelect);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={runAction}
      className={mergeClasses(
        "min-h-11 grow items-center justify-center rounded-md border px-2.5 active:opacity-70",
        isSelected ? "border-success-fill bg-success-fill" : "border-border bg-input",
      )}
    >
      <Text variant="label" color={isSelected ? "on-fill" : "foreground"}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A few exclusive options, all in view. They wrap when they do not fit, unless `isSingleLine` is set. */
export function ChoiceGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isSingleLine = false,
}: ChoiceGroupProps<Value> & { isSingleLine?: boolean }): ReactElement {
  const { playHaptic } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses("flex-row gap-1.5", !isSingleLine && "flex-wrap")}
    >
      {options.map((option) => (
        <Choice
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onSelect={() => {
            playHaptic("selection");
            return onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}
