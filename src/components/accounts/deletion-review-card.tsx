import IconEraser from "@tabler/icons-react-native/IconEraser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BULK_REQUEST_TIMEOUT_MS } from "@/api/request";
import { ReasonDialog } from "@/components/forms/reason-dialog";
import { ButtonRow } from "@/components/ui/button-row";
import { CardBody, SectionCard } from "@/components/ui/card";
import { DetailField } from "@/components/ui/detail-field";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useDisclosure } from "@/hooks/use-disclosure";
import { usePersonName } from "@/hooks/use-people";
import { askConfirmation } from "@/lib/confirmation";
import { showToast } from "@/lib/toast";
import type { DeletionRequest } from "@domain";
import { DeletionBadge } from "./deletion-badge";

/** A user's deletion request, with the admin's actions while it is open. */
export function DeletionReviewCard({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { callFunction } = useWorkspace();
  const getPersonName = usePersonName();
  const refusalDialog = useDisclosure();
  const { user_id } = request;

  async function completeRequest(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("accounts.deletion.completeTitle", { name: getPersonName(user_id) }),
      message: t("accounts.deletion.completeMessage"),
      confirmLabel: t("accounts.deletion.complete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await callFunction("completeDeletionRequest", { user_id }, BULK_REQUEST_TIMEOUT_MS);
    showToast(t("accounts.deletion.completed"));
  }

  return (
    <SectionCard icon={IconEraser} title={t("accounts.deletion.one")}>
      <CardBody>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="small">
              {t("accounts.deletion.requestedOn", { date: formatDate(request.requested_at) })}
            </Text>
            {request.resolved_at !== null && (
              <Text variant="small">
                {t("accounts.deletion.resolvedOn", { date: formatDate(request.resolved_at) })}
              </Text>
            )}
          </View>
          <DeletionBadge request={request} />
        </View>
        <DetailField label={t("accounts.deletion.note")} value={request.note} />
        {request.status === "open" && (
          <ButtonRow
            buttons={[
              { label: t("accounts.deletion.refuse"), variant: "outline", onPress: refusalDialog.open },
              { label: t("accounts.deletion.complete"), variant: "destructive", onPress: completeRequest },
            ]}
          />
        )}
      </CardBody>
      {refusalDialog.isOpen && (
        <ReasonDialog
          title={t("accounts.deletion.refuseTitle")}
          message={t("accounts.deletion.refuseMessage")}
          fieldLabel={t("accounts.deletion.note")}
          confirmLabel={t("accounts.deletion.refuse")}
          onConfirm={(note) => callFunction("refuseDeletionRequest", { user_id, note })}
          onClose={refusalDialog.close}
        />
      )}
    </SectionCard>
  );
}
