import { TestServer } from "./test-server";

/** Connects a Jest test file to the run's emulators, and resets their data before each test. */
export function setUpTestServer() {
  const server = new TestServer(JSON.parse(process.env.EMULATOR_PORTS));
  beforeEach(() => server.resetData());
  afterAll(() => server.close());
  return server;
}

/**
 * Connects to a second database, which no function serves or watches: for tests that call handlers directly,
 * and whose writes would otherwise race with the triggers or queue thousands of them.
 */
export function setUpServerWithoutTriggers() {
  const server = new TestServer(JSON.parse(process.env.EMULATOR_PORTS), "without-triggers");
  beforeEach(async () => {
    const bulkWriter = server.database.bulkWriter({ throttling: false });
    for (const collection of await server.database.listCollections()) {
      await server.database.recursiveDelete(collection, bulkWriter);
    }
    await bulkWriter.close();
    await server.resetData();
  });
  afterAll(() => server.database.terminate().then(server.close));
  return server;
}
