import { randomUUID } from "node:crypto";
import { noop } from "es-toolkit";
import { ConnectionError } from "@/lib/errors";
import { getResultKey, selectMatchingRecords } from "@/offline/record-cache";
import { loadUserStores } from "@/offline/user-stores";
import { WORKING_SET_PARTS } from "@/offline/working-set-parts";
import { Workspace } from "@/session/workspace";
import { addDays, commitChange, HOUR_MS, MINUTE_MS } from "@domain";
import { AndroidStorage, ManualNetworkMonitor } from "../support/device";
import { MemoryStore } from "../support/memory-store";
import { buildCustomer, buildProfile, buildVisit } from "../support/records";

const rep = buildProfile();
const EMPTY_RESULT = { records: [], syncedAt: 0 };

let backend, storage, reportError, workspace: Workspace;

/** Commits changes in memory. Every query returns no records. */
function createStubBackend() {
  const server = new MemoryStore(0);
  return {
    callFunction: async () => Date.now(),
    sendChange: jest.fn((change, _ownerId, environment) => commitChange(server, change, environment)),
    fetchRecords: jest.fn().mockResolvedValue(EMPTY_RESULT),
    countRecords: jest.fn().mockResolvedValue(0),
    listenToRecords: jest.fn((_query, observer) => {
      observer.onData(EMPTY_RESULT);
      return noop;
    }),
  };
}

async function openWorkspace(deviceStorage) {
  const services = {
    storage: deviceStorage,
    network: new ManualNetworkMonitor(),
    crashReporter: { reportError },
    generateId: randomUUID,
    getDeviceTime: () => Date.now(),
  };
  const stores = await loadUserStores(services, rep.id);
  const openedWorkspace = new Workspace({ backend, services, stores, actor: rep, getTimeZone: () => "UTC" });
  await openedWorkspace.open();
  return openedWorkspace;
}

function createCustomer() {
  return workspace.editor.createRecord("customers", { name: "Shop", phone: "0205550100", owner_id: rep.id });
}

beforeEach(async () => {
  jest.useFakeTimers();
  backend = createStubBackend();
  storage = new AndroidStorage();
  reportError = jest.fn();
  workspace = await openWorkspace(storage);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test("a kill at the moment a change leaves the outbox keeps its record on the phone", async () => {
  let storageAtKill;
  workspace.stores.outbox.store.subscribe(() => (storageAtKill = storage.clone()));
  await createCustomer();
  const lastCustomer = await createCustomer();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  backend.listenToRecords.mockReturnValue(noop);

  const restartedWorkspace = await openWorkspace(storageAtKill);

  expect(restartedWorkspace.stores.outbox.getEntries()).toEqual([]);
  expect(restartedWorkspace.editor.findRecord("customers", lastCustomer.id)).toEqual(lastCustomer);
});

describe("a change that keeps failing", () => {
  test("is reported once when the error is unexpected", async () => {
    const error = new TypeError("Unsupported field value");
    backend.sendChange.mockRejectedValue(error);

    await createCustomer();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(reportError.mock.calls).toEqual([[error]]);
  });

  test("is not reported when the server cannot be reached", async () => {
    backend.sendChange.mockRejectedValue(new ConnectionError("unavailable"));

    await createCustomer();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(reportError).not.toHaveBeenCalled();
  });
});

test("a listener that keeps failing with an unexpected error is reported once", async () => {
  const error = new Error("The query requires an index");
  backend.listenToRecords.mockImplementation((_query, observer) => {
    observer.onError(error);
    return noop;
  });

  workspace.liveQueries.retainQuery({ collection: "orders", filters: [] });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(reportError.mock.calls).toEqual([[error]]);
});

describe("the working set", () => {
  test("is not fetched again because a new customer was sent during a count", async () => {
    let resolveCount;
    backend.countRecords.mockResolvedValue(1);
    backend.countRecords.mockReturnValueOnce(new Promise((resolve) => (resolveCount = resolve)));
    workspace.synchronize();
    await createCustomer();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    resolveCount(0);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(backend.fetchRecords).not.toHaveBeenCalled();
  });

  test("counts only customers, teams and visits on a return to the foreground", () => {
    workspace.synchronize();

    expect(backend.countRecords.mock.calls.map(([query]) => query.collection)).toEqual([
      "customers",
      "teams",
      "visits",
    ]);
  });

  test("leaves out yesterday's visits after a day change without a connection", () => {
    const today = workspace.getToday();
    const tomorrow = addDays(today, 1);
    const visits = [today, tomorrow].map((day) => buildVisit(rep, buildCustomer(rep), { day }));
    for (const visit of visits) workspace.cache.storeRecord("visits", visit.id, visit);

    const upcomingVisits = selectMatchingRecords(
      workspace.cache.getResult<"visits">(getResultKey("upcomingVisits", "visits")),
      WORKING_SET_PARTS.upcomingVisits.buildQuery(rep, tomorrow),
    );

    expect(upcomingVisits).toEqual([visits[1]]);
  });
});
