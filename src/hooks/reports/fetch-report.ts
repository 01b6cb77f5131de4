import { chunk, countBy } from "es-toolkit";
import {
  addFilters,
  buildReport,
  getMonthKey,
  isWholeMonth,
  listPeopleInScope,
  type Instant,
  type Profile,
  type RecordQuery,
  type Report,
} from "@domain";
import { buildFiguresQuery } from "../figures/queries";
import { buildTargetsQuery } from "../targets/queries";
import type { RecordReader } from "./fetch-pages";
import { buildOverdueTasksQuery, type ReportRequest } from "./queries";

const CONCURRENT_REQUEST_COUNT = 20;

export interface SummaryRequest extends ReportRequest {
  /** Every profile of the company. */
  profiles: readonly Profile[];
  now: Instant;
}

async function countByAssignee(
  reader: RecordReader,
  query: RecordQuery<"tasks">,
  people: readonly Profile[],
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  async function countTasks({ id }: Profile): Promise<void> {
    const count = await reader.countRecords(addFilters(query, ["assignee_id", "==", id]));
    if (count > 0) counts[id] = count;
  }
  for (const batch of chunk(people, CONCURRENT_REQUEST_COUNT)) await Promise.all(batch.map(countTasks));
  return counts;
}

/**
 * Counts by assignee id. A task becomes overdue without a write, so the figures cannot hold this measure.
 * It costs one read per overdue task or one per person, whichever is fewer.
 */
export async function fetchOverdueTaskCounts(
  reader: RecordReader,
  request: SummaryRequest,
): Promise<Record<string, number>> {
  const { actor, filter, profiles, now } = request;
  const query = buildOverdueTasksQuery(request, now);
  const totalCount = await reader.countRecords(query);
  if (totalCount === 0) return {};
  if (filter.ownerId !== undefined) return { [filter.ownerId]: totalCount };

  const people = listPeopleInScope(profiles, actor, filter);
  if (totalCount > people.length) return countByAssignee(reader, query, people);
  const { records } = await reader.fetchRecords(query);
  return countBy(records, (task) => task.assignee_id);
}

/** Reads the report once from the server, with the queries that `useReport` keeps live. */
export async function fetchReport(reader: RecordReader, request: SummaryRequest): Promise<Report> {
  const { actor, filter, profiles } = request;
  const [figures, targets, overdueTaskCounts] = await Promise.all([
    reader.fetchRecords(buildFiguresQuery(actor, filter, filter)),
    isWholeMonth(filter)
      ? reader.fetchRecords(buildTargetsQuery(actor, getMonthKey(filter.from), filter))
      : null,
    fetchOverdueTaskCounts(reader, request),
  ]);
  const people = listPeopleInScope(profiles, actor, filter);
  return buildReport(
    { people, figures: figures.records, targets: targets?.records ?? [], overdueTaskCounts },
    filter,
  );
}
