import { useMemo } from "react";

/** Keeps the identity of JSON-serializable data for as long as its content is unchanged. */
export function useStableValue<Value>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as Value, [json]);
}
