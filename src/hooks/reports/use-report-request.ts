import { useActor, useCompany } from "@/contexts/account-context";
import type { ReportFilter } from "@domain";
import type { ReportRequest } from "./queries";

export function useReportRequest(filter: ReportFilter): ReportRequest {
  return { actor: useActor(), filter, timeZone: useCompany().time_zone };
}
