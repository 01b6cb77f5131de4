import { useNavigation } from "@react-navigation/native";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TaskRow } from "@/components/tasks/task-row";
import { QueryRows } from "@/components/templates/query-rows";
import { useFormatter } from "@/contexts/formatter-context";
import { useDueTasks } from "@/hooks/tasks/use-task-list";
import { useTaskTicks } from "@/hooks/tasks/use-task-ticks";
import { mapQueryState } from "@/lib/query-state";
import { Tile } from "../tile";

const MAX_ROW_COUNT = 5;

export function TodayTasksTile(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const ticks = useTaskTicks();
  const tasks = mapQueryState(useDueTasks(), ({ dueToday, dueEarlier }) => [...dueToday, ...dueEarlier]);
  const taskCount = tasks.data?.length ?? 0;
  return (
    <Tile
      title={t("tasks.todayTitle")}
      icon={IconChecklist}
      tone="warning"
      countText={taskCount > 0 ? formatNumber(taskCount) : undefined}
      onSeeAll={() => navigation.navigate("Tabs", { screen: "Tasks" })}
    >
      <QueryRows
        query={mapQueryState(tasks, (allTasks) => allTasks.slice(0, MAX_ROW_COUNT))}
        emptyText={t("tasks.lists.today.empty")}
        renderRow={(task) => <TaskRow task={task} ticks={ticks} />}
      />
    </Tile>
  );
}
