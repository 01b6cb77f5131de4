import { orderBy } from "es-toolkit";
import {
  encodeRecord,
  OWNER_FIELDS,
  type Collection,
  type IndexField,
  type OwnedCollection,
  type Records,
} from "./collections";
import type { Actor } from "./permissions";

/** Firestore's limit for the "in" operator. */
export const MAX_IN_VALUE_COUNT = 30;

export type FieldName<C extends Collection> = keyof Records[C] & string;
type Scalar = string | number | boolean | null;
type Comparison = "==" | "<" | "<=" | ">" | ">=";

export type Filter<C extends Collection> =
  | readonly [field: FieldName<C> | IndexField, operator: Comparison, value: Scalar]
  | readonly [field: FieldName<C> | IndexField, operator: "in", values: readonly Scalar[]]
  | readonly [field: "search_keys", operator: "array-contains", value: string];

/** A Firestore query as plain data: it is also a cache key, and can be evaluated on local records. */
export interface RecordQuery<C extends Collection> {
  collection: C;
  filters: readonly Filter<C>[];
  sort?: readonly [field: FieldName<C>, direction: "asc" | "desc"];
  limit?: number;
}

export interface Scope {
  ownerId?: string;
  teamId?: string;
}

/**
 * The filters that restrict a query to the records that `actor` may read, narrowed by `scope`.
 * Rules are not filters: Firestore denies a query that could match an unreadable record.
 */
export function getScopeFilters<C extends OwnedCollection>(
  collection: C,
  actor: Actor,
  scope: Scope = {},
): Filter<C>[] {
  const ownerId = actor.role === "rep" ? actor.id : scope.ownerId;
  const teamId = actor.role === "manager" && ownerId !== actor.id ? actor.team_id : scope.teamId;

  const filters: Filter<C>[] = [];
  if (teamId !== undefined) filters.push(["team_id", "==", teamId]);
  if (ownerId !== undefined)
    filters.push([OWNER_FIELDS[collection] as string as FieldName<C>, "==", ownerId]);
  return filters;
}

export function addFilters<C extends Collection>(
  query: RecordQuery<C>,
  ...filters: Filter<C>[]
): RecordQuery<C> {
  return { ...query, filters: [...query.filters, ...filters] };
}

function matchesFilter<C extends Collection>(actual: unknown, [, operator, expected]: Filter<C>): boolean {
  if (operator === "==") return actual === expected;
  if (operator === "in") return expected.some((value) => value === actual);
  if (operator === "array-contains") return Array.isArray(actual) && actual.includes(expected);
  if (actual === null || actual === undefined || expected === null) return false;
  if (operator === "<") return actual < expected;
  if (operator === "<=") return actual <= expected;
  if (operator === ">") return actual > expected;
  return actual >= expected;
}

export function matchesQuery<C extends Collection>(record: Records[C], query: RecordQuery<C>): boolean {
  return query.filters.every((filter) => {
    const [field] = filter;
    const actual =
      field in record ? record[field as FieldName<C>] : encodeRecord(query.collection, record)[field];
    return matchesFilter(actual, filter);
  });
}

/** Sorts as Firestore does: by the sort field of `query`, then by id. */
export function sortRecords<C extends Collection>(
  records: Records[C][],
  query: RecordQuery<C>,
): Records[C][] {
  const [sortField, direction] = query.sort ?? ["id", "asc"];
  return orderBy(records, [sortField, "id"], [direction]);
}

/** The newer version of each record by id; null marks a deleted record. */
export type RecordUpdates<C extends Collection> = ReadonlyMap<string, Records[C] | null>;

/** Updates a result of `query`: records join, leave and are sorted as the server would. `limit` is ignored. */
export function mergeRecords<C extends Collection>(
  records: Records[C][],
  updates: RecordUpdates<C>,
  query: RecordQuery<C>,
): Records[C][] {
  const unchangedRecords = records.filter(({ id }) => !updates.has(id));
  const updatedRecords = [...updates.values()].filter(
    (record): record is Records[C] => record !== null && matchesQuery(record, query),
  );
  if (unchangedRecords.length === records.length && updatedRecords.length === 0) return records;

  return sortRecords([...unchangedRecords, ...updatedRecords], query);
}
