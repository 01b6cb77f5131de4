import { get } from "es-toolkit/compat";
import { FieldPath } from "firebase-admin/firestore";
import Papa from "papaparse";
import type { ExportOptions } from "@/hooks/reports/export-csv";
import type { RecordReader } from "@/hooks/reports/fetch-pages";
import { en } from "@/locales/en";
import { decodeRecord, type Profile, type ReportFilter } from "@domain";
import { buildQuery, getCompany } from "../../functions/src/lib/records";
import type { TestServer } from "./test-server";

const COLUMN_KEY_PREFIX = "reports.columns.";

/** One object per row, by header. Numeric cells become numbers and empty cells null. */
export function parseCsv(text: string) {
  return Papa.parse<Record<string, string | number | null>>(text, { header: true, dynamicTyping: true }).data;
}

/** Reads with the Admin SDK, for the database without triggers, to which no phone can connect. */
function createServerReader({ database }: TestServer): RecordReader {
  return {
    async fetchRecords(recordQuery, afterRecord) {
      let query = buildQuery(database, recordQuery);
      if (afterRecord && recordQuery.sort) {
        const [field, direction] = recordQuery.sort;
        query = query
          .orderBy(FieldPath.documentId(), direction)
          .startAfter(afterRecord[field], afterRecord.id);
      }
      const { docs } = await query.get();
      return { records: docs.map((document) => decodeRecord(document.data())), syncedAt: 0 };
    },
    countRecords: async (query) => (await buildQuery(database, query).count().get()).data().count,
  };
}

/** The headers are the column keys, such as "lineTotal", and the values are in English. */
export async function buildExportOptions(
  server: TestServer,
  actor: Profile,
  filter: ReportFilter,
  now = Date.now(),
): Promise<ExportOptions> {
  const profiles = await server.listRecords("profiles");
  const { time_zone: timeZone } = await getCompany(server.database);
  return {
    reader: createServerReader(server),
    request: { actor, filter, timeZone, profiles, now },
    context: {
      timeZone,
      translate: (key) =>
        key.startsWith(COLUMN_KEY_PREFIX) ? key.slice(COLUMN_KEY_PREFIX.length) : String(get(en, key)),
      getPersonName: (userId) => profiles.find(({ id }) => id === userId)?.full_name ?? userId,
      getTeamName: (teamId) => teamId ?? "",
    },
  };
}
