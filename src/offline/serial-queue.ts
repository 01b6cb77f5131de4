import { limitAsync } from "es-toolkit";

type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the tasks passed to it one at a time, in order. */
export function createSerialQueue(): SerialQueue {
  const runTask: SerialQueue = (task) => task();
  return limitAsync(runTask, 1);
}
