import { isEqual, sortBy } from "es-toolkit";
import indexFile from "../../firestore.indexes.json";
import { getLoopbackUrl, PROJECT_ID, type EmulatorPorts } from "./suite";

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  /** The fields compared for equality, then the one field that is sorted or compared by range. */
  fields: IndexField[];
}

/** Never sorted or compared by range. Firestore serves equality filters by merging single-field indexes. */
const EQUALITY_FIELD = /^(id|\w+_id|status|sync_state|role|active|invitation|deleted_at)$/;

export function isDeclared(index: Index): boolean {
  const normalizeIndex = ({ collectionGroup, fields }: Index) => [
    collectionGroup,
    sortBy(fields.slice(0, -1), ["fieldPath"]),
    fields.at(-1),
  ];
  return indexFile.indexes.some((declaredIndex) =>
    isEqual(normalizeIndex(declaredIndex), normalizeIndex(index)),
  );
}

function isServedBySingleFieldIndexes({ collectionGroup, fields }: Index): boolean {
  const hasExemptField = indexFile.fieldOverrides.some(
    (override) =>
      override.collectionGroup === collectionGroup &&
      fields.some(({ fieldPath }) => fieldPath === override.fieldPath),
  );
  return !hasExemptField && (fields.length <= 1 || EQUALITY_FIELD.test(fields.at(-1).fieldPath));
}

async function listUsedIndexes(ports: EmulatorPorts): Promise<Index[]> {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(
    `${getLoopbackUrl(ports.firestore)}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`indexUsage returned ${response.status}: ${await response.text()}`);

  const { reports = [] } = await response.json();
  return reports.map(({ index: { name, fields } }) => ({
    collectionGroup: name.split("/").at(-3),
    queryScope: "COLLECTION",
    fields: fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
  }));
}

/** The emulator runs any query, so this compares the queries that it has run with firestore.indexes.json. */
export async function assertQueriesAreIndexed(ports: EmulatorPorts): Promise<void> {
  const missingIndexes = (await listUsedIndexes(ports)).filter(
    (index) => !isDeclared(index) && !isServedBySingleFieldIndexes(index),
  );
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks:\n${missingIndexes.map((index) => JSON.stringify(index)).join("\n")}`,
    );
  }
}
