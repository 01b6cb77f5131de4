import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TaskForm } from "@/components/tasks/task-form";
import { RecordGuard } from "@/components/templates/record-guard";
import { useInitialData } from "@/hooks/data/use-initial-data";
import { useRecord } from "@/hooks/data/use-record";
import type { RouteProps } from "@/navigation/types";

export function TaskFormScreen({ route }: RouteProps<"TaskForm">): ReactElement {
  const { t } = useTranslation();
  const { id, title, customerId } = route.params ?? {};
  const query = useInitialData(useRecord("tasks", id));
  if (id === undefined) return <TaskForm task={null} title={title} customerId={customerId} />;
  return (
    <RecordGuard title={t("tasks.edit")} query={query}>
      {(task) => <TaskForm task={task} />}
    </RecordGuard>
  );
}
