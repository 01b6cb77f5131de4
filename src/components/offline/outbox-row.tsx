import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useOpenRecord } from "@/hooks/use-open-record";
import { askConfirmation } from "@/lib/confirmation";
import { joinDetails } from "@/lib/format";
import { getEntryLabel, isDeletion, isFixable, type OutboxEntry } from "@/offline/outbox-entry";
import { pickEditableFields, type RefusalReason } from "@domain";

/** Refusals caused by the stored record alone, so that the same content is acceptable as a new record. */
const COPYABLE_REFUSALS: readonly RefusalReason[] = [
  "record_deleted",
  "order_locked",
  "visit_already_started",
];

function RefusalActions({ entry, refusal }: { entry: OutboxEntry; refusal: RefusalReason }): ReactElement {
  const { t } = useTranslation();
  const {
    editor,
    stores: { outbox },
  } = useWorkspace();
  const openRecord = useOpenRecord();
  const { collection, record } = entry;
  const hasContent = !isDeletion(entry);

  async function saveAsNew(): Promise<void> {
    await editor.createRecord(collection, pickEditableFields(collection, record));
    await outbox.discardEntry(record.id);
  }

  async function discardEntry(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("offline.discardTitle"),
      message: t("offline.discardMessage", { name: getEntryLabel(entry) }),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardEntry(record.id);
  }

  return (
    <>
      <Text variant="small" color="danger">
        {t(`refusals.${refusal}`)}
      </Text>
      <View className="flex-row flex-wrap gap-2 py-1">
        {hasContent && isFixable(entry) && (
          <Button
            size="small"
            label={t("offline.fix")}
            className="grow"
            onPress={() => openRecord(collection, record.id)}
          />
        )}
        {hasContent && COPYABLE_REFUSALS.includes(refusal) && (
          <Button size="small" label={t("offline.saveAsNew")} className="grow" onPress={saveAsNew} />
        )}
        <Button
          size="small"
          variant="outline"
          label={t("common.retry")}
          className="grow"
          onPress={() => outbox.retryEntry(record.id)}
        />
        <Button
          size="small"
          variant="outline"
          label={t("common.discard")}
          className="grow"
          onPress={discardEntry}
        />
      </View>
    </>
  );
}

interface OutboxRowProps {
  entry: OutboxEntry;
  /** The refused entry that blocks this one. */
  refusedEntry: OutboxEntry | undefined;
}

export function OutboxRow({ entry, refusedEntry }: OutboxRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const openRecord = useOpenRecord();
  const {
    collection,
    record,
    changes: [change],
    refusal,
  } = entry;
  return (
    <ListRow
      title={getEntryLabel(entry)}
      subtitle={joinDetails(
        t(`offline.kinds.${collection}`),
        change && t(`offline.operations.${change.operation}`),
        change && formatDateTime(change.edited_at),
      )}
      onPress={refusal || isDeletion(entry) ? undefined : () => openRecord(collection, record.id)}
    >
      {refusal && <RefusalActions entry={entry} refusal={refusal} />}
      {!refusal && refusedEntry && (
        <Text variant="small" color="warning">
          {t("offline.blockedBy", { name: getEntryLabel(refusedEntry) })}
        </Text>
      )}
    </ListRow>
  );
}
