import { compact, isEqual, uniqWith } from "es-toolkit";
import type { Firestore, Timestamp } from "firebase-admin/firestore";
import { OWNER_FIELDS, type DayFigures, type Records } from "@domain";
import { retryOnConflict, writeIfUnchanged } from "../lib/optimistic";
import type { RecordWrite } from "../lib/record-write";
import { buildDocument, buildUpdate, decodeSnapshot, getReference } from "../lib/records";
import {
  buildEmptyFigures,
  getRepDay,
  NO_RECORDS,
  queryCountedRecords,
  summarizeRecords,
  toMicroseconds,
  type CountedCollection,
  type RepDay,
} from "./counting";

async function countDay(database: Firestore, { repId, teamId, day }: RepDay): Promise<DayFigures> {
  const { records, readTime } = await queryCountedRecords((collection) =>
    database
      .collection(collection)
      .where(OWNER_FIELDS[collection], "==", repId)
      .where("team_id", "==", teamId)
      .where("day", "==", day),
  );
  return { ...summarizeRecords(records), read_time: readTime };
}

/** The document's version is read before the records, so an older count never replaces a newer one. */
async function recountDay(database: Firestore, repDay: RepDay, commitTime: Timestamp | null): Promise<void> {
  const emptyFigures = buildEmptyFigures(repDay);
  const snapshot = await getReference(database, "figures", emptyFigures.id).get();
  const figures = decodeSnapshot<"figures">(snapshot);
  const storedReadTime = figures?.days[repDay.day]?.read_time ?? 0;
  if (commitTime && storedReadTime > toMicroseconds(commitTime)) return;

  const dayFigures = await countDay(database, repDay);
  if (figures) {
    const update = buildUpdate<"figures">({ days: { ...figures.days, [repDay.day]: dayFigures } });
    await writeIfUnchanged(database.batch(), snapshot, update).commit();
  } else if (Object.keys(dayFigures.totals).length > 0) {
    // A concurrent recount that found no records wrote nothing, so `dayFigures` may be outdated.
    await snapshot.ref.create(buildDocument("figures", emptyFigures));
    await recountDay(database, repDay, commitTime);
  }
}

function getContribution<C extends CountedCollection>(collection: C, record: Records[C] | null) {
  const repDay = record && getRepDay(collection, record);
  return repDay && { repDay, ...summarizeRecords({ ...NO_RECORDS, [collection]: [record] }) };
}

/** Recounts the day that the record left and the day that it joined, unless no counted field changed. */
export async function updateFigures<C extends CountedCollection>(
  database: Firestore,
  { collection, before, after, commitTime }: RecordWrite<C>,
): Promise<void> {
  const previous = getContribution(collection, before);
  const next = getContribution(collection, after);
  if (isEqual(previous, next)) return;

  for (const repDay of uniqWith(compact([next?.repDay, previous?.repDay]), isEqual)) {
    await retryOnConflict(() => recountDay(database, repDay, commitTime));
  }
}
