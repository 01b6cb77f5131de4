import { useId, type ReactElement } from "react";

interface RadioGroupProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value>({ options, value, onChange }: RadioGroupProps<Value>): ReactElement {
  const name = useId();
  return (
    <div role="radiogroup">
      {options.map((option) => (
        <label key={option.label}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
