import IconCloudCheck from "@tabler/icons-react-native/IconCloudCheck";
import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OutboxRow } from "@/components/offline/outbox-row";
import { ListTemplate } from "@/components/templates/list-template";
import { useWorkspace } from "@/contexts/workspace-context";
import { useOutboxEntries } from "@/hooks/data/use-outbox";
import { combineQueryStates } from "@/lib/query-state";
import { findRefusedEntry } from "@/offline/outbox-entry";

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const entries = useOutboxEntries();
  const rows = sortBy(entries, [({ refusal }) => refusal === null]).map((entry) => ({
    id: entry.record.id,
    entry,
  }));
  return (
    <ListTemplate
      title={t("offline.outboxTitle")}
      query={{ ...combineQueryStates([], rows), refetch: () => workspace.synchronize() }}
      renderRow={({ entry }) => <OutboxRow entry={entry} refusedEntry={findRefusedEntry(entry, entries)} />}
      formatCount={(count) => t("offline.waitingCount", { count })}
      empty={{ icon: IconCloudCheck, title: t("offline.allSent"), description: t("offline.allSentHint") }}
    />
  );
}
