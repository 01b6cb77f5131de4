import { difference, xor } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import type { RecordEditor } from "@/offline/record-editor";
import { createSerialQueue } from "@/offline/serial-queue";
import { SECOND_MS, TASK_COMPLETION_MOVES } from "@domain";
import { useAction } from "../use-action";
import { useUnsavedValue } from "../use-unsaved-value";

const UNDO_TIMEOUT_MS = 4 * SECOND_MS;
const NO_TASK_IDS: string[] = [];

/** Several mounted screens share the ticks. In series, all but the first find the tasks already done. */
const enqueueCompletion = createSerialQueue();

async function completeTasks(editor: RecordEditor, taskIds: string[]): Promise<void> {
  for (const taskId of taskIds) {
    const task = editor.findRecord("tasks", taskId);
    if (!task) continue;
    for (const status of TASK_COMPLETION_MOVES[task.status])
      await editor.updateRecord("tasks", task, { status });
  }
}

export interface TaskTicks {
  isTicked: (taskId: string) => boolean;
  toggleTick: (taskId: string) => void;
}

/**
 * "Done" is final, so a tick can be undone until `UNDO_TIMEOUT_MS` after the last one, or until the app leaves
 * the foreground. The shared timeout also keeps rows from moving while several are ticked. Ticks are stored
 * at once, so those of a killed app are completed after its next start.
 */
export function useTaskTicks(): TaskTicks {
  const { editor } = useWorkspace();
  const { playHaptic } = useServices();
  const [tickedIds, updateTickedIds] = useUnsavedValue("ticked-tasks", NO_TASK_IDS);

  const [completeTickedTasks] = useAction(async () => {
    try {
      await enqueueCompletion(() => completeTasks(editor, tickedIds));
    } finally {
      updateTickedIds((currentIds) => difference(currentIds, tickedIds));
    }
  });
  const handleUndoExpiry = useEffectEvent(() => void completeTickedTasks());

  useEffect(() => {
    if (tickedIds.length === 0) return undefined;
    const timer = setTimeout(() => handleUndoExpiry(), UNDO_TIMEOUT_MS);
    const subscription = AppState.addEventListener("change", () => handleUndoExpiry());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [tickedIds]);

  return {
    isTicked: (taskId) => tickedIds.includes(taskId),
    toggleTick(taskId) {
      playHaptic(tickedIds.includes(taskId) ? "selection" : "success");
      updateTickedIds((currentIds) => xor(currentIds, [taskId]));
    },
  };
}
