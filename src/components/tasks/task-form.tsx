import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconNotes from "@tabler/icons-react-native/IconNotes";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CustomerField } from "@/components/customers/customer-field";
import { ChoiceField } from "@/components/forms/choice-field";
import { DateField } from "@/components/forms/date-field";
import { TextField } from "@/components/forms/text-field";
import { FormTemplate } from "@/components/templates/form-template";
import { CardBody, SectionCard } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useActor, useCompany } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useAssigneeOptions } from "@/hooks/tasks/use-assignee-options";
import { usePersonName } from "@/hooks/use-people";
import { showToast } from "@/lib/toast";
import {
  buildTaskFormValues,
  getDefaultDueTime,
  isSupervisor,
  readTaskForm,
  taskFormSchema,
  type Task,
  type TaskDetails,
  type TaskFormValues,
} from "@domain";

interface TaskFormProps {
  task: Task | null;
  /** Initial values of a new task. */
  title?: string;
  customerId?: string;
}

export function TaskForm({ task, title = "", customerId }: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const timeZone = useCompany().time_zone;
  const { clock, editor } = useWorkspace();
  const getPersonName = usePersonName();
  const [initialDetails] = useState<TaskDetails>(
    () =>
      task ?? {
        title,
        notes: "",
        due_at: getDefaultDueTime(clock.getNow(), timeZone),
        assignee_id: actor.id,
        customer_id: customerId ?? null,
      },
  );
  const assigneeOptions = useAssigneeOptions(initialDetails.assignee_id);
  const form = useForm<TaskFormValues>({
    resolver: zodResolver(taskFormSchema),
    defaultValues: buildTaskFormValues(initialDetails, timeZone),
  });
  const { control } = form;
  const isInCompanyTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone === timeZone;

  async function saveTask(values: TaskFormValues): Promise<void> {
    await editor.saveRecord("tasks", task, readTaskForm(values, initialDetails.due_at, timeZone));
    navigation.goBack();
    const hasNewAssignee = values.assignee_id !== initialDetails.assignee_id;
    showToast(
      hasNewAssignee ? t("tasks.assignedTo", { name: getPersonName(values.assignee_id) }) : t("common.saved"),
    );
  }

  return (
    <FormTemplate
      title={t(task ? "tasks.edit" : "tasks.new")}
      form={form}
      actions={[{ label: t("common.save"), onSubmit: saveTask }]}
    >
      <SectionCard icon={IconChecklist} title={t("tasks.one")}>
        <CardBody>
          <TextField
            control={control}
            name="title"
            label={t("tasks.title")}
            autoFocus={initialDetails.title === ""}
          />
          <View className="gap-1">
            <View className="flex-row gap-2">
              <View className="flex-1">
                <DateField control={control} name="due_day" mode="date" label={t("tasks.dueDate")} />
              </View>
              <View className="flex-1">
                <DateField control={control} name="due_time" mode="time" label={t("tasks.dueTime")} />
              </View>
            </View>
            {!isInCompanyTimeZone && (
              <Text variant="caption" color="neutral">
                {t("tasks.companyTime", { timeZone: timeZone.replaceAll("_", " ") })}
              </Text>
            )}
          </View>
          {isSupervisor(actor) && (
            <ChoiceField
              control={control}
              name="assignee_id"
              label={t("tasks.assignee")}
              presentation="sheet"
              options={assigneeOptions}
            />
          )}
        </CardBody>
      </SectionCard>
      <SectionCard icon={IconNotes} title={t("tasks.optionalDetails")}>
        <CardBody>
          <CustomerField control={control} name="customer_id" label={t("customers.one")} isOptional />
          <TextField control={control} name="notes" label={t("common.notes")} multiline />
        </CardBody>
      </SectionCard>
    </FormTemplate>
  );
}
