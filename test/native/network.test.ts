import NetInfo from "@react-native-community/netinfo";
import { PIN_FAILURE_EXPIRY_MS, startNetworkMonitor } from "@/services/network";
import { CELLULAR, emitPinFailure, NO_CONNECTION, setConnection, WIFI } from "./support/network-mock";

async function startMonitor() {
  const monitor = startNetworkMonitor();
  await NetInfo.fetch();
  return monitor;
}

async function recordStatuses() {
  const statuses = [];
  const monitor = await startMonitor();
  monitor.subscribe((status) => statuses.push(status));
  return statuses;
}

beforeEach(() => jest.useFakeTimers());

test("starts offline when the device has no connection", async () => {
  setConnection(NO_CONNECTION);
  expect(await recordStatuses()).toEqual(["offline"]);
});

test("treats an unknown connection as online", async () => {
  setConnection({ type: "unknown", isConnected: null, details: null });
  expect(await recordStatuses()).toEqual(["online"]);
});

test("follows the connection as it drops and returns", async () => {
  const statuses = await recordStatuses();
  setConnection(NO_CONNECTION);
  setConnection(CELLULAR);
  expect(statuses).toEqual(["online", "offline", "online"]);
});

test("stays online on a network that fails the system's reachability check", async () => {
  setConnection({ ...WIFI, isInternetReachable: false });
  expect(await recordStatuses()).toEqual(["online"]);
});

test("sends no reachability probe", async () => {
  await recordStatuses();
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  expect(fetch).not.toHaveBeenCalled();
});

test("stops calling a listener that has unsubscribed", async () => {
  const listener = jest.fn();
  const unsubscribe = (await startMonitor()).subscribe(listener);
  unsubscribe();
  setConnection(NO_CONNECTION);
  expect(listener.mock.calls).toEqual([["online"]]);
});

describe("a pin failure", () => {
  test("reaches a listener that subscribes afterwards", async () => {
    const listener = jest.fn();
    const monitor = await startMonitor();
    emitPinFailure();
    monitor.subscribe(listener);
    expect(listener.mock.calls).toEqual([["insecure"]]);
  });

  test.each([
    ["mobile data", CELLULAR, "online"],
    ["another Wi-Fi network", { ...WIFI, details: { ipAddress: "192.0.2.99" } }, "online"],
    ["no connection", NO_CONNECTION, "offline"],
  ])("clears on a change to %s", async (_description, connection, expectedStatus) => {
    const statuses = await recordStatuses();
    emitPinFailure();
    setConnection(connection);
    expect(statuses).toEqual(["online", "insecure", expectedStatus]);
  });

  test("persists when only the signal strength changes", async () => {
    const statuses = await recordStatuses();
    emitPinFailure();
    setConnection({ ...WIFI, details: { ...WIFI.details, strength: 20 } });
    expect(statuses).toEqual(["online", "insecure"]);
  });

  test("expires on the same network", async () => {
    const statuses = await recordStatuses();
    emitPinFailure();
    jest.advanceTimersByTime(PIN_FAILURE_EXPIRY_MS);
    expect(statuses).toEqual(["online", "insecure", "online"]);
  });

  test("does not expire while requests keep failing", async () => {
    const statuses = await recordStatuses();
    emitPinFailure();
    jest.advanceTimersByTime(PIN_FAILURE_EXPIRY_MS - 1);
    emitPinFailure();
    jest.advanceTimersByTime(PIN_FAILURE_EXPIRY_MS - 1);
    expect(statuses).toEqual(["online", "insecure"]);
  });
});
