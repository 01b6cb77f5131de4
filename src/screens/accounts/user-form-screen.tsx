import { pick } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UserForm } from "@/components/accounts/user-form";
import { RecordGuard } from "@/components/templates/record-guard";
import { useInitialData } from "@/hooks/data/use-initial-data";
import { useRecord } from "@/hooks/data/use-record";
import type { RouteProps } from "@/navigation/types";
import { newUserSchema, ROLES } from "@domain";

export function UserFormScreen({ route: { params } }: RouteProps<"UserForm">): ReactElement {
  const { t } = useTranslation();
  const query = useInitialData(useRecord("profiles", params?.id));

  if (params?.id === undefined) {
    const role = ROLES.find((value) => value === params?.role) ?? "rep";
    return (
      <UserForm
        userId={null}
        initialValues={{ full_name: "", email: "", role, team_id: params?.teamId ?? null }}
      />
    );
  }
  return (
    <RecordGuard title={t("accounts.users.edit")} query={query}>
      {(user) => <UserForm userId={user.id} initialValues={pick(user, newUserSchema.keyof().options)} />}
    </RecordGuard>
  );
}
