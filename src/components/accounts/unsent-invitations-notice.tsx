import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BULK_REQUEST_TIMEOUT_MS } from "@/api/request";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useWorkspace } from "@/contexts/workspace-context";
import { useUnsentInvitationCount } from "@/hooks/accounts/use-unsent-invitation-count";
import { i18n } from "@/lib/i18n";
import { showToast } from "@/lib/toast";
import type { InvitationCounts } from "@domain";

export function showInvitationToast({ sent_count, failed_count }: InvitationCounts): void {
  if (failed_count > 0) showToast(i18n.t("accounts.invitations.failed", { count: failed_count }), "danger");
  else showToast(i18n.t("accounts.invitations.sent", { count: sent_count }));
}

/** Offers to send the invitations of imported users, and those whose e-mail failed. */
export function UnsentInvitationsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { callFunction } = useWorkspace();
  const count = useUnsentInvitationCount();
  if (count === 0) return null;
  return (
    <Notice tone="warning" title={t("accounts.invitations.unsent", { count })}>
      <Button
        size="small"
        label={t("accounts.invitations.sendAll")}
        className="mt-1 self-start"
        onPress={() =>
          callFunction("sendUnsentInvitations", {}, BULK_REQUEST_TIMEOUT_MS).then(showInvitationToast)
        }
      />
    </Notice>
  );
}
