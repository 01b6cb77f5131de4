import { useNavigation } from "@react-navigation/native";
import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconBan from "@tabler/icons-react-native/IconBan";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar } from "@/components/templates/scroll-content";
import { ActionMenu } from "@/components/ui/action-menu";
import type { ButtonProps } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { IconButton } from "@/components/ui/icon-button";
import { useWorkspace } from "@/contexts/workspace-context";
import type { TaskTicks } from "@/hooks/tasks/use-task-ticks";
import { askConfirmation } from "@/lib/confirmation";
import { isTaskFinished, TASK_MOVES, type Task } from "@domain";

export function TaskHeaderActions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editor } = useWorkspace();

  async function cancelTask(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("tasks.cancelTitle"),
      message: t("tasks.cancelMessage"),
      confirmLabel: t("tasks.cancel"),
      cancelLabel: t("tasks.keep"),
      isDestructive: true,
    });
    if (isConfirmed) await editor.updateRecord("tasks", task, { status: "cancelled" });
  }

  return (
    <>
      <IconButton
        icon={IconPencil}
        label={t("tasks.edit")}
        onPress={() => navigation.navigate("TaskForm", { id: task.id })}
      />
      <ActionMenu
        items={[
          !isTaskFinished(task) && {
            label: t("tasks.cancel"),
            icon: IconBan,
            isDestructive: true,
            onPress: cancelTask,
          },
        ]}
      />
    </>
  );
}

/** Both buttons keep their positions in every state, so a double tap cannot trigger a second action. */
export function TaskActionBar({ task, ticks }: { task: Task; ticks: TaskTicks }): ReactElement {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const isTicked = ticks.isTicked(task.id);
  const canStart = TASK_MOVES[task.status].includes("in_progress");
  const toggleTick = () => ticks.toggleTick(task.id);

  const startButton: ButtonProps = {
    variant: "outline",
    icon: IconPlayerPlay,
    label: t(canStart ? "tasks.start" : "tasks.started"),
    isDisabled: !canStart,
    onPress: () => editor.updateRecord("tasks", task, { status: "in_progress" }),
  };
  const undoButton: ButtonProps = {
    variant: "outline",
    icon: IconArrowBackUp,
    label: t("tasks.undo"),
    onPress: toggleTick,
  };
  const doneButton = {
    icon: IconCheck,
    label: t("tasks.markDone"),
    isDisabled: isTicked,
    onPress: toggleTick,
  };
  return (
    <ActionBar>
      <ButtonRow buttons={[isTicked ? undoButton : startButton, doneButton]} />
    </ActionBar>
  );
}
