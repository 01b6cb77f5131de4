import { listenWithRetry } from "@/offline/listen-with-retry";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startListener() {
  const observers = [];
  const phases = [];
  const stop = listenWithRetry({
    subscribe(observer) {
      observers.push(observer);
      return jest.fn();
    },
    onData: jest.fn(),
    onStateChange: ({ phase }) => phases.push(phase),
  });
  return { observers, phases, stop };
}

test("resubscribes with a delay that doubles after each error", () => {
  const { observers } = startListener();

  observers[0].onError(new Error("unavailable"));
  jest.advanceTimersByTime(500);
  observers[1].onError(new Error("unavailable"));
  jest.advanceTimersByTime(999);
  expect(observers).toHaveLength(2);

  jest.advanceTimersByTime(1);
  expect(observers).toHaveLength(3);
});

test("reports a disconnection only after it has been live", () => {
  const { observers, phases } = startListener();

  observers[0].onDisconnect();
  observers[0].onData([]);
  observers[0].onDisconnect();

  expect(phases).toEqual(["live", "reconnecting"]);
});

test("reports reconnecting when the server never answers", () => {
  const { phases } = startListener();

  jest.advanceTimersByTime(10_000);

  expect(phases).toEqual(["reconnecting"]);
});

test("does not resubscribe after it is stopped", () => {
  const { observers, stop } = startListener();
  observers[0].onError(new Error("unavailable"));

  stop();
  jest.runAllTimers();

  expect(observers).toHaveLength(1);
});
