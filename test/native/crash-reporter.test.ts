import * as Sentry from "@sentry/react-native";
import { startCrashReporter } from "@/services/crash-reporter";
import { scrubEvent } from "@/services/crash-scrubbing";

const DSN = "https://key@sentry.invalid/1";
const PERSONAL_VALUES = ["Marta Oliva", "marta@example.com", "+15550100412", "40.4168", "Pays in cash"];
const PERSONAL_TEXT = PERSONAL_VALUES.join("\n");

const mockSend = jest.fn(async () => ({}));

// The real SDK runs, with a transport that records each envelope.
jest.mock("@sentry/react-native", () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual("@sentry/react-native");
  const createTransport = () => ({ send: mockSend, flush: async () => true });
  return {
    ...sdk,
    init: jest.fn((options) =>
      sdk.init({ ...options, transport: createTransport, patchGlobalPromise: false }),
    ),
  };
});

async function reportError(error) {
  startCrashReporter(DSN).reportError(error);
  await jest.advanceTimersByTimeAsync(1000);
  expect(mockSend).toHaveBeenCalledTimes(1);
  const [envelope] = mockSend.mock.lastCall;
  const [, [[, event]]] = envelope;
  return { envelope, event };
}

function findPersonalValues(payload) {
  return PERSONAL_VALUES.filter((value) => JSON.stringify(payload).includes(value));
}

beforeAll(() => jest.replaceProperty(globalThis, "__DEV__", false));

test("does not start Sentry without a DSN", () => {
  startCrashReporter(undefined).reportError(new Error("Failure"));
  expect(Sentry.init).not.toHaveBeenCalled();
});

test("sends the class and the code of an error", async () => {
  const { event } = await reportError(Object.assign(new RangeError("Failure"), { code: "auth/timeout" }));
  expect(event).toMatchObject({
    exception: { values: [{ type: "RangeError" }] },
    tags: { error_code: "auth/timeout" },
  });
});

test("sends the frames of a Hermes stack trace", async () => {
  const stack = "Error: Failure\n    at submitOrder (address at index.android.bundle:1:48211)";
  const { event } = await reportError(Object.assign(new Error("Failure"), { stack }));
  expect(event.exception.values[0].stacktrace.frames).toEqual([
    expect.objectContaining({ function: "submitOrder", lineno: 1, colno: 48211 }),
  ]);
});

test("tells Sentry not to infer the IP address", async () => {
  const { event } = await reportError(new Error("Failure"));
  expect(event.sdk.settings).toEqual({ infer_ip: "never" });
});

test.each([
  ["an error message", new Error(PERSONAL_TEXT)],
  ["the cause of an error", new Error("Failure", { cause: new Error(PERSONAL_TEXT) })],
  ["the fields of an error", Object.assign(new Error(), { name: "Marta Oliva", code: "+15550100412" })],
  ["a thrown string", PERSONAL_TEXT],
  ["a thrown record", { name: "Marta Oliva", lat: 40.4168, notes: "Pays in cash" }],
])("sends no personal data from %s", async (_description, error) => {
  const { envelope } = await reportError(error);
  expect(findPersonalValues(envelope)).toEqual([]);
});

test.each([
  ["user", { email: "marta@example.com" }],
  ["message", PERSONAL_TEXT],
  ["breadcrumbs", [{ category: "touch", message: "Marta Oliva" }]],
  ["request", { url: "roundbook://customers?search=+15550100412" }],
  ["extra", { notes: "Pays in cash" }],
  ["tags", { rep: "Marta Oliva" }],
  ["contexts", { device: { name: "Marta Oliva's phone" }, geo: { lat: 40.4168 } }],
  ["a_field_of_a_later_sdk", PERSONAL_TEXT],
])("removes personal data from the event field %s", (field, value) => {
  expect(findPersonalValues(scrubEvent({ [field]: value }, undefined))).toEqual([]);
});

test("keeps the release, the debug ids and the device model", () => {
  const event = {
    release: "com.roundbook.app@1.0.0+7",
    debug_meta: { images: [{ type: "sourcemap", code_file: "app:///main.jsbundle", debug_id: "1f0e" }] },
    contexts: { device: { model: "Pixel 8" }, os: { name: "Android", version: "16" } },
  };
  expect(scrubEvent(event, undefined)).toMatchObject(event);
});
