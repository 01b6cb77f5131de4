import IconShieldLock from "@tabler/icons-react-native/IconShieldLock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { CardBody, SectionCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useActor } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useRecord } from "@/hooks/data/use-record";
import { askConfirmation } from "@/lib/confirmation";
import { buildOpenDeletionRequest, DELETION_DEADLINE_DAYS } from "@domain";

export function DeletionRequestCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const actor = useActor();
  const { clock, runTransaction } = useWorkspace();
  const request = useRecord("deletionRequests", actor.id).data;

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("accounts.privacy.confirmTitle"),
      message: t("accounts.privacy.confirmMessage", { dayCount: DELETION_DEADLINE_DAYS }),
      confirmLabel: t("accounts.privacy.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await runTransaction(async (transaction) => {
      const storedRequest = await transaction.getRecord("deletionRequests", actor.id);
      if (storedRequest?.status === "open") return;
      transaction.setRecord("deletionRequests", buildOpenDeletionRequest(actor.id, clock.getNow()));
    });
  }

  return (
    <SectionCard icon={IconShieldLock} title={t("accounts.privacy.title")}>
      <CardBody>
        <Text variant="small" color="neutral">
          {t("accounts.privacy.location")}
        </Text>
        {request?.status === "refused" && (
          <Notice tone="warning" title={t("accounts.privacy.refused")} message={request.note} />
        )}
        {request?.status === "open" ? (
          <Notice
            tone="info"
            title={t("accounts.privacy.requested", { date: formatDate(request.requested_at) })}
            message={t("accounts.privacy.requestedHint", { dayCount: DELETION_DEADLINE_DAYS })}
          />
        ) : (
          <Button
            variant="outline"
            size="small"
            label={t("accounts.privacy.request")}
            onPress={requestDeletion}
          />
        )}
      </CardBody>
    </SectionCard>
  );
}
