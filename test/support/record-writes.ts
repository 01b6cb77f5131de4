import type { Collection, Records } from "@domain";
import { decodeWrite, type RecordWrite } from "../../functions/src/lib/record-write";
import { getReference } from "../../functions/src/lib/records";
import type { TestServer } from "./test-server";

/** Stores `record`, or deletes the document when it is null, and returns what a trigger would receive. */
export async function captureWrite<C extends Collection>(
  server: TestServer,
  collection: C,
  id: string,
  record: Records[C] | null,
): Promise<RecordWrite<C>> {
  const reference = getReference(server.database, collection, id);
  const before = await reference.get();
  await (record ? server.insertRecord(collection, record) : reference.delete());
  return decodeWrite(collection, before, await reference.get());
}
