import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { Button } from "@/components/ui/button";
import { CheckMark } from "@/components/ui/check-mark";
import { ListRow } from "@/components/ui/list-row";
import { useActor, useCompany } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useNow, useToday } from "@/contexts/time-context";
import type { TaskTicks } from "@/hooks/tasks/use-task-ticks";
import { usePersonName } from "@/hooks/use-people";
import { joinDetails } from "@/lib/format";
import { getDayKey, isTaskFinished, isTaskOverdue, type Instant, type Task } from "@domain";
import { TaskStatusBadge } from "./task-status-badge";

function useTaskSubtitle(task: Task): string {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatter();
  const actor = useActor();
  const getPersonName = usePersonName();
  const timeZone = useCompany().time_zone;
  const today = useToday();
  const formatInstant = (instant: Instant) =>
    getDayKey(instant, timeZone) === today ? formatTime(instant) : formatDateTime(instant);
  return joinDetails(
    !isTaskFinished(task) && t("tasks.dueAt", { time: formatInstant(task.due_at) }),
    task.completed_at !== null && formatInstant(task.completed_at),
    task.assignee_id !== actor.id && getPersonName(task.assignee_id),
    task.customer_name,
  );
}

export function TaskRow({ task, ticks }: { task: Task; ticks: TaskTicks }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, status } = task;
  const subtitle = useTaskSubtitle(task);
  const isOverdue = isTaskOverdue(task, useNow());
  const isFinished = isTaskFinished(task);
  const isTicked = !isFinished && ticks.isTicked(id);

  const checkbox = (
    <Pressable
      role="checkbox"
      aria-label={t("tasks.markNamedDone", { title })}
      aria-checked={isTicked}
      onPress={() => ticks.toggleTick(id)}
      className="w-12 items-center justify-center self-stretch active:opacity-60"
    >
      <CheckMark isChecked={isTicked} isRound />
    </Pressable>
  );
  const undoButton = (
    <Button
      variant="link"
      size="small"
      label={t("tasks.undo")}
      accessibleName={t("tasks.undoNamed", { title })}
      onPress={() => ticks.toggleTick(id)}
    />
  );
  const badges = (isOverdue || status !== "open") && (
    <>
      {isOverdue && <TaskStatusBadge status="overdue" />}
      {status !== "open" && <TaskStatusBadge status={status} />}
    </>
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leadingControl={!isFinished && checkbox}
      trailing={!isTicked && badges}
      trailingControl={isTicked && undoButton}
      onPress={isTicked ? undefined : () => navigation.navigate("Task", { id })}
    >
      <UnsentMark recordId={id} />
    </ListRow>
  );
}
