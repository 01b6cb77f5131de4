import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconNotes from "@tabler/icons-react-native/IconNotes";
import IconUser from "@tabler/icons-react-native/IconUser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardBody, SectionCard } from "@/components/ui/card";
import { DetailField } from "@/components/ui/detail-field";
import { Select } from "@/components/ui/select";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useAssigneeOptions } from "@/hooks/tasks/use-assignee-options";
import { usePersonName } from "@/hooks/use-people";
import { showToast } from "@/lib/toast";
import { canSupervise, isTaskFinished, type Task } from "@domain";

function AssigneeCard({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const getPersonName = usePersonName();
  const options = useAssigneeOptions(task.assignee_id);

  async function reassignTask(assigneeId: string): Promise<void> {
    await editor.saveRecord("tasks", task, { assignee_id: assigneeId });
    showToast(t("tasks.assignedTo", { name: getPersonName(assigneeId) }));
  }

  return (
    <SectionCard icon={IconUser} title={t("tasks.assignee")}>
      <CardBody>
        <Select
          label={t("tasks.assignee")}
          options={options}
          value={task.assignee_id}
          onChange={reassignTask}
        />
      </CardBody>
    </SectionCard>
  );
}

export function TaskDetailCards({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const actor = useActor();
  const getPersonName = usePersonName();
  const { assignee_id, completed_at, created_by } = task;
  const canReassign = canSupervise(actor, task.team_id) && !isTaskFinished(task);
  return (
    <>
      <SectionCard icon={IconChecklist} title={t("common.details")}>
        <CardBody>
          <DetailField icon={IconCalendar} label={t("tasks.due")} value={formatDateTime(task.due_at)} />
          {completed_at !== null && (
            <DetailField icon={IconCheck} label={t("tasks.completed")} value={formatDateTime(completed_at)} />
          )}
          <DetailField icon={IconNotes} label={t("common.notes")} value={task.notes} />
          {!canReassign && assignee_id !== actor.id && (
            <DetailField icon={IconUser} label={t("tasks.assignee")} value={getPersonName(assignee_id)} />
          )}
          {created_by !== null && created_by !== assignee_id && (
            <DetailField icon={IconUser} label={t("tasks.createdBy")} value={getPersonName(created_by)} />
          )}
        </CardBody>
      </SectionCard>
      {canReassign && <AssigneeCard task={task} />}
    </>
  );
}
