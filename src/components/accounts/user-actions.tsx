import { useNavigation } from "@react-navigation/native";
import IconEraser from "@tabler/icons-react-native/IconEraser";
import IconMailForward from "@tabler/icons-react-native/IconMailForward";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconUserCheck from "@tabler/icons-react-native/IconUserCheck";
import IconUserOff from "@tabler/icons-react-native/IconUserOff";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useWorkspace } from "@/contexts/workspace-context";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useAssignablePeople } from "@/hooks/use-people";
import { askConfirmation } from "@/lib/confirmation";
import { showToast } from "@/lib/toast";
import { isLastAdmin, type Profile } from "@domain";
import { DeactivationDialog } from "./deactivation-dialog";
import { showInvitationToast } from "./unsent-invitations-notice";

export function UserMenu({ user, hasOpenRequest }: { user: Profile; hasOpenRequest: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callFunction } = useWorkspace();

  async function recordDeletionRequest(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("accounts.deletion.recordTitle", { name: user.full_name }),
      message: t("accounts.deletion.recordMessage"),
      confirmLabel: t("accounts.deletion.recordConfirm"),
    });
    if (isConfirmed) await callFunction("recordDeletionRequest", { user_id: user.id });
  }

  return (
    <>
      <IconButton
        icon={IconPencil}
        label={t("common.edit")}
        onPress={() => navigation.navigate("UserForm", { id: user.id })}
      />
      <ActionMenu
        items={[
          !hasOpenRequest && {
            label: t("accounts.deletion.record"),
            icon: IconEraser,
            onPress: recordDeletionRequest,
          },
        ]}
      />
    </>
  );
}

export function ResendInvitationButton({ user }: { user: Profile }): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useWorkspace();
  return (
    <Button
      icon={IconMailForward}
      label={t(user.invitation === "unsent" ? "accounts.invitations.send" : "accounts.invitations.resend")}
      onPress={() => callFunction("resendInvitation", { user_id: user.id }).then(showInvitationToast)}
    />
  );
}

function ReactivateButton({ user }: { user: Profile }): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useWorkspace();

  async function reactivateUser(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("accounts.reactivation.title", { name: user.full_name }),
      message: t("accounts.reactivation.message"),
      confirmLabel: t("accounts.reactivation.reactivate"),
    });
    if (!isConfirmed) return;

    await callFunction("setUserActive", { user_id: user.id, active: true });
    showToast(t("accounts.reactivation.done"));
  }

  return (
    <Button
      variant="outline"
      icon={IconUserCheck}
      label={t("accounts.reactivation.reactivate")}
      onPress={reactivateUser}
    />
  );
}

function DeactivateButton({ user, onPress }: { user: Profile; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const people = useAssignablePeople();
  return (
    <Button
      variant="outline"
      icon={IconUserOff}
      label={t("accounts.deactivation.deactivate")}
      onPress={isLastAdmin(user, people) ? () => showToast(t("refusals.last_admin"), "warning") : onPress}
    />
  );
}

/** Deactivates or reactivates. It owns the dialog, which has to outlive the change of `user.active`. */
export function ActivationButton({ user }: { user: Profile }): ReactElement {
  const dialog = useDisclosure();
  return (
    <>
      {user.active ? (
        <DeactivateButton user={user} onPress={dialog.open} />
      ) : (
        <ReactivateButton user={user} />
      )}
      {dialog.isOpen && <DeactivationDialog user={user} onClose={dialog.close} />}
    </>
  );
}
