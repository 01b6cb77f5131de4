import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CustomerLinkCard } from "@/components/customers/customer-link-card";
import { UnsentMark } from "@/components/offline/unsent-mark";
import { TaskActionBar, TaskHeaderActions } from "@/components/tasks/task-actions";
import { TaskDetailCards } from "@/components/tasks/task-detail-cards";
import { TaskStatusBadge } from "@/components/tasks/task-status-badge";
import { DetailTemplate } from "@/components/templates/detail-template";
import { HeaderCard } from "@/components/ui/header-card";
import { useNow } from "@/contexts/time-context";
import { useOutboxEntry } from "@/hooks/data/use-outbox";
import { useRecord } from "@/hooks/data/use-record";
import { useTaskTicks } from "@/hooks/tasks/use-task-ticks";
import type { RouteProps } from "@/navigation/types";
import { isTaskFinished, isTaskOverdue } from "@domain";

export function TaskScreen({ route }: RouteProps<"Task">): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useRecord("tasks", id);
  const now = useNow();
  const ticks = useTaskTicks();
  const isTicked = ticks.isTicked(id);
  const isRefused = Boolean(useOutboxEntry(id)?.refusal);
  return (
    <DetailTemplate
      title={t("tasks.one")}
      query={query}
      renderHeaderActions={(task) =>
        (isRefused || !(isTaskFinished(task) || isTicked)) && <TaskHeaderActions task={task} />
      }
      renderFooter={(task) => !isTaskFinished(task) && <TaskActionBar task={task} ticks={ticks} />}
    >
      {(task) => (
        <>
          <HeaderCard title={task.title}>
            <View className="flex-row flex-wrap items-center gap-2">
              <TaskStatusBadge status={isTicked ? "done" : task.status} />
              {!isTicked && isTaskOverdue(task, now) && <TaskStatusBadge status="overdue" />}
              <UnsentMark recordId={id} />
            </View>
          </HeaderCard>
          {task.customer_id !== null && (
            <CustomerLinkCard id={task.customer_id} name={task.customer_name ?? ""} />
          )}
          <TaskDetailCards task={task} />
        </>
      )}
    </DetailTemplate>
  );
}
