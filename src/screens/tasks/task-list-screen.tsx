import { useNavigation } from "@react-navigation/native";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconClockExclamation from "@tabler/icons-react-native/IconClockExclamation";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TaskRow } from "@/components/tasks/task-row";
import { TaskScopeBar, type TaskScope } from "@/components/tasks/task-scope-bar";
import { ListTemplate } from "@/components/templates/list-template";
import { usePersonFilter } from "@/components/templates/use-person-filter";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { SwipeAction } from "@/components/ui/swipe-row";
import { useActor, useCompany } from "@/contexts/account-context";
import { useDueTasks, useTaskList } from "@/hooks/tasks/use-task-list";
import { useTaskTicks } from "@/hooks/tasks/use-task-ticks";
import { useRelativeDay } from "@/hooks/use-relative-day";
import { getDayKey, isSupervisor, isTaskFinished, TASK_LISTS, type Task, type TaskListName } from "@domain";

export function TaskListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const timeZone = useCompany().time_zone;
  const formatRelativeDay = useRelativeDay();
  const ticks = useTaskTicks();
  const personFilter = usePersonFilter();
  const [listName, setListName] = useState<TaskListName>("today");
  const [scope, setScope] = useState<TaskScope>("mine");
  const assigneeId = scope === "mine" ? actor.id : personFilter.values[0];
  const { tasks, totalCount, isLocalOnly } = useTaskList(listName, assigneeId);
  const dueEarlierCount = useDueTasks().data?.dueEarlier.length ?? 0;

  function getSectionTitle(task: Task): string {
    return formatRelativeDay(getDayKey(listName === "done" ? task.updated_at : task.due_at, timeZone));
  }

  function getSwipeAction(task: Task): SwipeAction | null {
    if (isTaskFinished(task)) return null;
    return { icon: IconCheck, tone: "success", onSwipe: () => ticks.toggleTick(task.id) };
  }

  return (
    <ListTemplate
      title={t("tabs.Tasks")}
      query={tasks}
      mainFilter={{
        label: t("common.show"),
        options: TASK_LISTS.map((value) => ({ value, label: t(`tasks.lists.${value}.name`) })),
        value: listName,
        onChange: setListName,
      }}
      banner={
        <>
          {isSupervisor(actor) && (
            <TaskScopeBar scope={scope} onChange={setScope} personFilter={personFilter} />
          )}
          {listName === "today" && scope === "mine" && dueEarlierCount > 0 && (
            <Button
              variant="outline"
              size="small"
              icon={IconClockExclamation}
              label={t("tasks.dueEarlier", { count: dueEarlierCount })}
              onPress={() => setListName("overdue")}
            />
          )}
          {isLocalOnly && <Notice tone="info" title={t("tasks.localOnly")} />}
        </>
      }
      renderRow={(task) => <TaskRow task={task} ticks={ticks} />}
      getSectionTitle={listName === "today" ? undefined : getSectionTitle}
      getSwipeAction={getSwipeAction}
      formatCount={(count) => t("tasks.count", { count })}
      totalCount={totalCount}
      create={{ label: t("tasks.new"), onPress: () => navigation.navigate("TaskForm") }}
      empty={{
        icon: IconChecklist,
        title: t(`tasks.lists.${listName}.empty`),
        description: t(`tasks.lists.${listName}.emptyHint`),
      }}
    />
  );
}
