import type { ReadApi } from "@/api/reads";
import type { Collection, RecordQuery, Records } from "@domain";

export const EXPORT_PAGE_SIZE = 500;

/** Both methods read from the server and reject without a connection, so no result is a cached one. */
export type RecordReader = Pick<ReadApi, "fetchRecords" | "countRecords">;

/** Passes each page of `query` to `handlePage`, until the last page or until `handlePage` throws. */
export async function fetchPages<C extends Collection>(
  reader: RecordReader,
  query: RecordQuery<C>,
  handlePage: (records: Records[C][]) => void,
): Promise<void> {
  let page: Records[C][] = [];
  do {
    page = (await reader.fetchRecords({ ...query, limit: EXPORT_PAGE_SIZE }, page.at(-1))).records;
    handlePage(page);
  } while (page.length === EXPORT_PAGE_SIZE);
}
