import { getFunctionUrl, type EmulatorPorts } from "../test/emulator/suite";

export const JOB_RUNNER_NAME = "runScheduledJobs";

const JOB_INTERVAL_MS = 15_000;

async function runScheduledJobs(ports: EmulatorPorts): Promise<void> {
  const response = await fetch(getFunctionUrl(ports, JOB_RUNNER_NAME), { method: "POST" });
  if (!response.ok)
    throw new Error(`${JOB_RUNNER_NAME} returned ${response.status}. See the emulators' log.`);
}

/** Runs the scheduled jobs now and then at an interval. Returns a function that stops the timer. */
export function startJobTimer(ports: EmulatorPorts): () => void {
  function handleTick(): void {
    runScheduledJobs(ports).catch((error: unknown) => console.error(String(error)));
  }
  handleTick();
  const timer = setInterval(handleTick, JOB_INTERVAL_MS);
  return () => clearInterval(timer);
}
