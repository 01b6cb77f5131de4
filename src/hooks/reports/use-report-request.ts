import type { ReportRequest } from "./queries";
import { useActor, useCompany } from "@/contexts/account-context";
import type { ReportFilter } from "@domain";

export function useReportRequest(filter: ReportFilter): ReportRequest {
  return { actor: useActor(), filter, timeZone: useCompany().time_zone };
}
