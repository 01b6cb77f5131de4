import { useEffect, useState } from "react";

/** Calls `loadValue` on mount and returns its result when ready. A rejection goes to the error boundary. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): Value | undefined {
  const [promise] = useState(loadValue);
  const [outcome, setOutcome] = useState<{ value?: Value; error?: Error }>({});

  useEffect(() => {
    promise.then(
      (value) => setOutcome({ value }),
      (error: Error) => setOutcome({ error }),
    );
  }, [promise]);

  if (outcome.error) throw outcome.error;
  return outcome.value;
}
