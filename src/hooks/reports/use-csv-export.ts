import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { ConnectionError } from "@/lib/errors";
import { getDeviceDecimalSeparator } from "@/lib/i18n";
import { showToast } from "@/lib/toast";
import type { ReportFilter } from "@domain";
import { useNetworkStatus } from "../data/use-network-status";
import { useWorkingSet } from "../data/use-working-set";
import { useScopeName } from "../figures/use-scope-name";
import { usePersonName } from "../use-people";
import { useTeamName } from "../use-teams";
import {
  exportCsv,
  ExportTooLargeError,
  MAX_EXPORT_ROW_COUNT,
  type ExportKind,
  type ExportOptions,
  type ExportProgress,
} from "./export-csv";
import { useReportRequest } from "./use-report-request";

/** File systems limit a name to 255 bytes. */
const MAX_SCOPE_NAME_LENGTH = 40;

interface CsvExport {
  /** Null unless an export is running. Its `progress` is null until the first page arrives. */
  running: { kind: ExportKind; progress: ExportProgress | null } | null;
  shareFile: (kind: ExportKind) => Promise<void>;
  cancelExport: () => void;
}

function useCsvContext(): ExportOptions["context"] {
  const { t } = useTranslation();
  const { currency, time_zone: timeZone } = useCompany();
  return {
    timeZone,
    translate: (key) => t(key, { currency, timeZone }),
    getPersonName: usePersonName(),
    getTeamName: useTeamName(),
  };
}

function useFileName(filter: ReportFilter): (kind: ExportKind) => string {
  const { t } = useTranslation();
  const scopeName = [...useScopeName(filter)].slice(0, MAX_SCOPE_NAME_LENGTH).join("");
  return (kind) => `${t(`reports.export.kinds.${kind}`)}_${scopeName}_${filter.from}_${filter.to}.csv`;
}

export function useCsvExport(filter: ReportFilter): CsvExport {
  const { t } = useTranslation();
  const { files } = useServices();
  const { backend, clock } = useWorkspace();
  const networkStatus = useNetworkStatus();
  const profiles = useWorkingSet("profiles").data;
  const request = useReportRequest(filter);
  const context = useCsvContext();
  const getFileName = useFileName(filter);
  const [running, setRunning] = useState<CsvExport["running"]>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareFile(kind: ExportKind): Promise<void> {
    if (networkStatus !== "online") throw new ConnectionError(`The network status is "${networkStatus}"`);
    if (!profiles) throw new ConnectionError("The profiles have not been fetched");

    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setRunning({ kind, progress: null });
    try {
      const text = await exportCsv(kind, {
        reader: backend,
        request: { ...request, profiles, now: clock.getNow() },
        context,
        decimalSeparator: getDeviceDecimalSeparator(),
        signal,
        onProgress: (progress) => setRunning({ kind, progress }),
      });
      if (signal.aborted) return;
      setRunning(null);
      await files.shareCsv(getFileName(kind), text);
    } catch (error) {
      if (signal.aborted) return;
      setRunning(null);
      if (!(error instanceof ExportTooLargeError)) throw error;
      showToast(t("reports.export.tooLarge", { limit: MAX_EXPORT_ROW_COUNT }), "danger");
    }
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setRunning(null);
  }

  return { running, shareFile, cancelExport };
}
