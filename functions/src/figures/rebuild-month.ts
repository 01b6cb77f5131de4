import { chunk } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import {
  decodeRecord,
  getMonthRange,
  type CountedRecords,
  type Figures,
  type MonthKey,
  type Records,
} from "@domain";
import { retryOnConflict } from "../lib/optimistic";
import { buildDocument, getReference } from "../lib/records";
import {
  buildEmptyFigures,
  getRepDay,
  queryCountedRecords,
  summarizeRecords,
  type CountedCollection,
  type CountedSnapshot,
  type RepDay,
} from "./counting";

const BATCH_SIZE = 100;

interface DayGroup {
  repDay: RepDay;
  records: { [C in CountedCollection]: Records[C][] };
}

function groupByRepDay({ orders, visits, tasks }: CountedRecords): DayGroup[] {
  const groups = new Map<string, DayGroup>();
  function addRecord<C extends CountedCollection>(collection: C, record: Records[C]): void {
    const repDay = getRepDay(collection, record);
    if (repDay === null) return;
    const key = JSON.stringify(repDay);
    const group: DayGroup = groups.get(key) ?? { repDay, records: { orders: [], visits: [], tasks: [] } };
    group.records[collection].push(record);
    groups.set(key, group);
  }
  for (const order of orders) addRecord("orders", order);
  for (const visit of visits) addRecord("visits", visit);
  for (const task of tasks) addRecord("tasks", task);
  return [...groups.values()];
}

/** Includes each of `storedFigures`, with no days if no record counts in it any more. */
function buildMonthFigures(storedFigures: Figures[], { records, readTime }: CountedSnapshot): Figures[] {
  const figuresById = new Map<string, Figures>(
    storedFigures.map((figures) => [figures.id, { ...figures, days: {} }]),
  );
  for (const group of groupByRepDay(records)) {
    const emptyFigures = buildEmptyFigures(group.repDay);
    const figures = figuresById.get(emptyFigures.id) ?? emptyFigures;
    figures.days[group.repDay.day] = { ...summarizeRecords(group.records), read_time: readTime };
    figuresById.set(figures.id, figures);
  }
  return [...figuresById.values()];
}

/** Recounts every figures document of `month` from the records. Safe to run while triggers are active. */
export function rebuildMonthFigures(database: Firestore, month: MonthKey): Promise<void> {
  const { from, to } = getMonthRange(month);
  return retryOnConflict(async () => {
    const { docs } = await database.collection("figures").where("month", "==", month).get();
    const updateTimesById = new Map(docs.map((document) => [document.id, document.updateTime]));
    const storedFigures = docs.map((document) => decodeRecord<"figures">(document.data()));
    const snapshot = await queryCountedRecords((collection) =>
      database.collection(collection).where("day", ">=", from).where("day", "<=", to),
    );

    for (const batchFigures of chunk(buildMonthFigures(storedFigures, snapshot), BATCH_SIZE)) {
      const batch = database.batch();
      for (const figures of batchFigures) {
        const reference = getReference(database, "figures", figures.id);
        const lastUpdateTime = updateTimesById.get(figures.id);
        if (lastUpdateTime) batch.update(reference, buildDocument("figures", figures), { lastUpdateTime });
        else batch.create(reference, buildDocument("figures", figures));
      }
      await batch.commit();
    }
  });
}
