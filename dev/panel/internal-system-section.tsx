import { useEffect, useState, type ReactElement } from "react";
import { fetchState, reportDelivery, runNextRetry, setMode } from "../internal-system/client";
import type { InternalSystemState } from "../internal-system/server";
import type { DevSettings } from "../settings";
import { startPolling } from "./polling";
import { RadioGroup } from "./radio-group";
import { Section } from "./section";

const SHOWN_ORDER_COUNT = 3;

const MODE_OPTIONS = [
  { value: "accept", label: "Accept (200)" },
  { value: "fail", label: "Fail (500)" },
  { value: "hang", label: "Hang" },
] as const;

export function InternalSystemSection({ ports }: Pick<DevSettings, "ports">): ReactElement {
  const [{ mode, orders }, setState] = useState<InternalSystemState>({ mode: "accept", orders: [] });
  const [isPending, setIsPending] = useState(false);
  const [resultText, setResultText] = useState("");

  useEffect(() => startPolling(() => fetchState(ports), setState), [ports]);

  async function trackRequest(request: Promise<void>, successText = ""): Promise<void> {
    setIsPending(true);
    try {
      await request;
      setState(await fetchState(ports));
      setResultText(successText);
    } catch (error) {
      setResultText(String(error));
    } finally {
      setIsPending(false);
    }
  }

  return (
    <Section title="Internal system">
      <RadioGroup
        options={MODE_OPTIONS}
        value={mode}
        onChange={(value) => trackRequest(setMode(ports, value))}
      />
      <div className="dev-row">
        <button disabled={isPending} onClick={() => trackRequest(runNextRetry(ports), "Retries have run.")}>
          Run the next retry now
        </button>
        <small role="status">{isPending ? "Working…" : resultText}</small>
      </div>
      {orders
        .slice(-SHOWN_ORDER_COUNT)
        .reverse()
        .map(({ id, number, reference, customer, total, currency }) => (
          <div key={id} className="dev-row">
            <span>
              {number} → {reference}
              <small>
                {customer.name} · {total} {currency}
              </small>
            </span>
            <button onClick={() => trackRequest(reportDelivery(ports, id), `${number} is delivered.`)}>
              Report delivery
            </button>
          </div>
        ))}
      {orders.length === 0 && <small>No order received since the start.</small>}
    </Section>
  );
}
