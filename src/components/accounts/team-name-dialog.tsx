import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/forms/text-field";
import { Dialog } from "@/components/ui/dialog";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { teamFieldsSchema, type Team } from "@domain";

interface TeamNameDialogProps {
  /** The team to rename. Without it, the dialog creates one. */
  team?: Team;
  onSaved?: (teamId: string) => void;
  onClose: () => void;
}

export function TeamNameDialog({ team, onSaved, onClose }: TeamNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { callFunction } = useWorkspace();
  const [teamId] = useState(() => team?.id ?? generateId());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(teamFieldsSchema),
    defaultValues: { name: team?.name ?? "" },
  });

  const saveTeam = handleSubmit(async ({ name }) => {
    await callFunction("saveTeam", { team_id: teamId, name });
    onSaved?.(teamId);
    onClose();
  });

  return (
    <Dialog
      title={t(team ? "accounts.teams.rename" : "accounts.teams.new")}
      onClose={onClose}
      buttons={[
        { label: t("common.cancel"), variant: "outline", onPress: onClose },
        { label: t("common.save"), onPress: saveTeam },
      ]}
    >
      <TextField control={control} name="name" label={t("common.name")} autoCapitalize="words" autoFocus />
    </Dialog>
  );
}
