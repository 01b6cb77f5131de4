import type { StoreApi } from "zustand";
import { correctChangeTimes, MINUTE_MS, SECOND_MS, type Instant } from "@domain";
import type { Outbox } from "./outbox";

/** A smaller difference between two readings is network latency. */
const LATENCY_TOLERANCE_MS = SECOND_MS;
/** A larger difference means that the phone's clock was changed. */
const CLOCK_CHANGE_THRESHOLD_MS = MINUTE_MS;

export interface ClockReading {
  /** The server's time minus the phone's. */
  offsetMs: number;
  /** The server's time at the last reading. */
  measuredAt: Instant;
}

interface ClockOptions {
  reading: StoreApi<ClockReading>;
  outbox: Outbox;
  getDeviceTime: () => Instant;
  fetchServerTime: () => Promise<Instant>;
}

/** The phone's clock, corrected by its last measured offset from the server's. */
export class ServerClock {
  private readonly options: ClockOptions;
  private synchronization: Promise<void> | undefined;

  constructor(options: ClockOptions) {
    this.options = options;
  }

  readonly getNow = (): Instant => this.options.getDeviceTime() + this.options.reading.getState().offsetMs;

  /** Makes the next `synchronize` measure again. */
  invalidate(): void {
    this.synchronization = undefined;
  }

  /** Measures the offset, unless that has succeeded since the last `invalidate`. */
  synchronize(fetchServerTime = this.options.fetchServerTime): Promise<void> {
    this.synchronization ??= fetchServerTime()
      .then((serverTime) => this.applyReading(serverTime))
      .catch((error: unknown) => {
        this.invalidate();
        throw error;
      });
    return this.synchronization;
  }

  private async applyReading(serverTime: Instant): Promise<void> {
    const { reading, outbox } = this.options;
    const { offsetMs, measuredAt } = reading.getState();
    const errorMs = serverTime - this.getNow();
    reading.setState({
      offsetMs: offsetMs + (Math.abs(errorMs) > LATENCY_TOLERANCE_MS ? errorMs : 0),
      measuredAt: serverTime,
    });
    if (Math.abs(errorMs) < CLOCK_CHANGE_THRESHOLD_MS) return;

    // The clock was changed between the two readings. A time taken after that change is recognizable,
    // because it falls between the readings only once it is corrected.
    const isPlausible = (time: Instant) => measuredAt <= time && time <= serverTime;
    const correctTime = (time: Instant) =>
      !isPlausible(time) && isPlausible(time + errorMs) ? time + errorMs : time;
    for (const { record } of outbox.getEntries()) {
      await outbox.updateEntry(record.id, ({ changes }) => ({
        changes: changes.map((change) => correctChangeTimes(change, correctTime)),
      }));
    }
  }
}
