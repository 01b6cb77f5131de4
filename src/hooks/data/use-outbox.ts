import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { useWorkspace } from "@/contexts/workspace-context";
import { getPendingUpdates, type OutboxEntry } from "@/offline/outbox-entry";
import type { Collection, RecordUpdates } from "@domain";

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useWorkspace().stores.outbox.store, ({ entries }) => entries);
}

export function useOutboxEntry(recordId: string): OutboxEntry | undefined {
  return useStore(useWorkspace().stores.outbox.store, ({ entries }) =>
    entries.find(({ record }) => record.id === recordId),
  );
}

export function usePendingUpdates<C extends Collection>(collection: C): RecordUpdates<C> {
  const entries = useStore(
    useWorkspace().stores.outbox.store,
    useShallow((state) => state.entries.filter((entry) => entry.collection === collection)),
  );
  return useMemo(() => getPendingUpdates(entries, collection), [entries, collection]);
}
