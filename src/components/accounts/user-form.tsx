import { zodResolver } from "@hookform/resolvers/zod";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconShieldLock from "@tabler/icons-react-native/IconShieldLock";
import IconUser from "@tabler/icons-react-native/IconUser";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { BULK_REQUEST_TIMEOUT_MS } from "@/api/request";
import { ChoiceField } from "@/components/forms/choice-field";
import { EMAIL_INPUT_PROPS, TextField } from "@/components/forms/text-field";
import { FormTemplate } from "@/components/templates/form-template";
import { Button } from "@/components/ui/button";
import { CardBody, SectionCard } from "@/components/ui/card";
import { DetailField } from "@/components/ui/detail-field";
import { Notice } from "@/components/ui/notice";
import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useTeamOptions } from "@/hooks/use-teams";
import { showToast } from "@/lib/toast";
import { newUserSchema, ROLES, type NewUser } from "@domain";
import { TeamNameDialog } from "./team-name-dialog";

interface UserFormProps {
  /** Null for an invitation. */
  userId: string | null;
  initialValues: NewUser;
}

export function UserForm({ userId, initialValues }: UserFormProps): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const actor = useActor();
  const { callFunction } = useWorkspace();
  const profiles = useWorkingSet("profiles").data;
  const teamOptions = useTeamOptions();
  const teamDialog = useDisclosure();
  const form = useForm({ resolver: zodResolver(newUserSchema), defaultValues: initialValues });
  const { control } = form;
  const [role, teamId] = useWatch({ control, name: ["role", "team_id"] });
  const isChangingTeam = userId !== null && teamId !== null && teamId !== initialValues.team_id;
  const setTeamId = (id: string | null) =>
    form.setValue("team_id", id, { shouldDirty: true, shouldValidate: true });

  async function inviteUser(user: NewUser): Promise<void> {
    if (profiles?.some(({ email }) => email === user.email)) {
      return form.setError("email", { message: "refusals.email_taken" }, { shouldFocus: true });
    }
    const { invitation } = await callFunction("inviteUser", user);
    closeScreen();
    if (invitation === "unsent") showToast(t("accounts.invitations.createdUnsent"), "warning");
    else showToast(t("accounts.invitations.sent", { count: 1 }));
  }

  async function updateUser(user_id: string, { full_name, role, team_id }: NewUser): Promise<void> {
    await callFunction("updateUser", { user_id, full_name, role, team_id }, BULK_REQUEST_TIMEOUT_MS);
    closeScreen();
    showToast(t("common.saved"));
  }

  return (
    <FormTemplate
      title={t(userId === null ? "accounts.users.invite" : "accounts.users.edit")}
      form={form}
      actions={[
        userId === null
          ? { label: t("accounts.invitations.send"), onSubmit: inviteUser }
          : { label: t("common.save"), onSubmit: (user) => updateUser(userId, user) },
      ]}
    >
      <SectionCard icon={IconUser} title={t("accounts.users.person")}>
        <CardBody>
          <TextField
            control={control}
            name="full_name"
            label={t("accounts.users.fullName")}
            autoCapitalize="words"
            autoCorrect={false}
          />
          {userId === null ? (
            <TextField
              control={control}
              name="email"
              label={t("auth.email")}
              hint={t("accounts.invitations.emailHint")}
              {...EMAIL_INPUT_PROPS}
            />
          ) : (
            <DetailField label={t("auth.email")} value={initialValues.email} />
          )}
        </CardBody>
      </SectionCard>
      <SectionCard icon={IconShieldLock} title={t("accounts.users.access")}>
        <CardBody>
          <ChoiceField
            control={control}
            name="role"
            label={t("common.role")}
            hint={t(`accounts.users.roleHints.${role}`)}
            presentation="inline"
            options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
          />
          {userId === actor.id && role !== "admin" && (
            <Notice tone="warning" title={t("accounts.users.ownDemotion")} />
          )}
          <ChoiceField
            control={control}
            name="team_id"
            label={t("common.team")}
            presentation="sheet"
            options={teamOptions}
            hint={role === "admin" ? t("accounts.users.teamOptional") : undefined}
          />
          {teamOptions.length === 0 && (
            <Button
              variant="outline"
              size="small"
              icon={IconPlus}
              label={t("accounts.teams.add")}
              onPress={teamDialog.open}
            />
          )}
          {role === "admin" && teamId !== null && (
            <Button
              variant="link"
              size="small"
              label={t("accounts.users.removeFromTeam")}
              onPress={() => setTeamId(null)}
            />
          )}
          {isChangingTeam && (
            <Notice
              tone="info"
              title={t("accounts.users.teamChange")}
              message={t("accounts.users.teamChangeHint")}
            />
          )}
        </CardBody>
      </SectionCard>
      {teamDialog.isOpen && <TeamNameDialog onSaved={setTeamId} onClose={teamDialog.close} />}
    </FormTemplate>
  );
}
