import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { OptionRow } from "@/components/ui/select";
import { useActor } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useOpenWorkCounts } from "@/hooks/accounts/use-open-work-counts";
import { showToast } from "@/lib/toast";
import { hasOpenWork, type Profile } from "@domain";
import { LastActivityField } from "./last-activity-field";
import { OpenWorkSummary } from "./open-work-summary";

export function DeactivationDialog({ user, onClose }: { user: Profile; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const { callFunction } = useWorkspace();
  const openWork = useOpenWorkCounts(user.id);
  const [isHandoverChosen, setIsHandoverChosen] = useState(true);
  const isSelf = user.id === actor.id;
  const canHandOver = !isSelf && hasOpenWork(openWork.data);

  async function deactivateUser(): Promise<void> {
    await callFunction("setUserActive", { user_id: user.id, active: false });
    onClose();
    showToast(t("accounts.deactivation.done"));
    if (canHandOver && isHandoverChosen) navigation.navigate("Handover", { repId: user.id });
  }

  return (
    <Dialog
      title={t("accounts.deactivation.title", { name: user.full_name })}
      message={t(isSelf ? "accounts.deactivation.ownMessage" : "accounts.deactivation.message")}
      onClose={onClose}
      buttons={[
        { label: t("common.cancel"), variant: "outline", onPress: onClose },
        { label: t("accounts.deactivation.deactivate"), variant: "destructive", onPress: deactivateUser },
      ]}
    >
      <LastActivityField userId={user.id} />
      <OpenWorkSummary query={openWork} />
      {canHandOver && (
        <Card className="border-b-0">
          <OptionRow
            option={{ value: user.id, label: t("accounts.deactivation.handOverNext") }}
            selection={{
              role: "checkbox",
              isSelected: isHandoverChosen,
              onToggle: () => setIsHandoverChosen(!isHandoverChosen),
            }}
          />
        </Card>
      )}
    </Dialog>
  );
}
