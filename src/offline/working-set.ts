import { isEqual } from "es-toolkit";
import { createStore } from "zustand";
import type { Actor, DayKey } from "@domain";
import type { ListenerState } from "./listen-with-retry";
import { PartSync, type SyncDependencies } from "./part-sync";
import { WORKING_SET_PART_NAMES, WORKING_SET_PARTS, type PartName } from "./working-set-parts";

/** The incremental parts that records leave. Products are archived and profiles anonymized, never deleted. */
const SHRINKING_PART_NAMES: readonly PartName[] = ["customers", "teams", "upcomingVisits"];

interface RunningPart {
  query: unknown;
  sync: Pick<PartSync<never>, "stop" | "verifyCount">;
}

/** Fetches ahead, and keeps current, the records that a user needs without a connection. */
export class WorkingSet {
  readonly listenerStates = createStore<Partial<Record<PartName, ListenerState>>>(() => ({}));
  private readonly runningParts = new Map<PartName, RunningPart>();
  private readonly actor: Actor;
  private readonly dependencies: SyncDependencies;

  constructor(actor: Actor, dependencies: SyncDependencies) {
    this.actor = actor;
    this.dependencies = dependencies;
  }

  /** Starts every part. Called again on a later day, it restarts the parts that depend on `today`. */
  start(today: DayKey): void {
    for (const name of WORKING_SET_PART_NAMES) this.startPart(name, today);
  }

  verifyCounts(): void {
    for (const name of SHRINKING_PART_NAMES) this.runningParts.get(name)?.sync.verifyCount();
  }

  stop(): void {
    for (const { sync } of this.runningParts.values()) sync.stop();
    this.runningParts.clear();
  }

  private startPart<Name extends PartName>(name: Name, today: DayKey): void {
    const { isIncremental, superset, buildQuery } = WORKING_SET_PARTS[name];
    const query = buildQuery(this.actor, today);
    const runningPart = this.runningParts.get(name);
    if (isEqual(runningPart?.query, query)) return;

    runningPart?.sync.stop();
    const onStateChange = (state: ListenerState) => this.listenerStates.setState({ [name]: state });
    const onStored = () => {
      if (superset) this.runningParts.get(superset)?.sync.verifyCount();
    };
    this.runningParts.set(name, {
      query,
      sync: new PartSync({ ...this.dependencies, name, query, isIncremental, onStateChange, onStored }),
    });
  }
}
