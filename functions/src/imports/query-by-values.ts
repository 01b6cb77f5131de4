import { chunk, compact, uniq } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import {
  addFilters,
  MAX_IN_VALUE_COUNT,
  type Collection,
  type FieldName,
  type IndexField,
  type RecordQuery,
  type Records,
} from "@domain";
import { queryRecords } from "../lib/records";

const MAX_RANGE_RECORDS_PER_VALUE = 2;

/**
 * Returns every record of `query` whose `field` is one of `values`, and possibly others. It reads the range
 * that the values span in one query, and asks for each value only if that range holds many other records.
 */
export async function queryByValues<C extends Collection>(
  database: Firestore,
  query: RecordQuery<C>,
  field: FieldName<C> | IndexField,
  values: (string | undefined)[],
): Promise<Records[C][]> {
  const sortedValues = uniq(compact(values)).sort();
  const [lowestValue] = sortedValues;
  const highestValue = sortedValues.at(-1);
  if (lowestValue === undefined || highestValue === undefined) return [];

  const limit = sortedValues.length * MAX_RANGE_RECORDS_PER_VALUE;
  const rangeQuery = addFilters(query, [field, ">=", lowestValue], [field, "<=", highestValue]);
  const recordsInRange = await queryRecords(database, { ...rangeQuery, limit });
  if (recordsInRange.length < limit) return recordsInRange;

  const valueQueries = chunk(sortedValues, MAX_IN_VALUE_COUNT).map((group) =>
    addFilters(query, [field, "in", group]),
  );
  const results = await Promise.all(valueQueries.map((valueQuery) => queryRecords(database, valueQuery)));
  return results.flat();
}
