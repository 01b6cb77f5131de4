import { TestServer } from "./test-server";

/** Connects a Jest test file to the run's emulators, and resets their data before each test. */
export function setUpTestServer() {
  const server = new TestServer(JSON.parse(process.env.EMULATOR_PORTS));
  beforeEach(() => server.resetData());
  afterAll(() => server.close());
  return server;
}
