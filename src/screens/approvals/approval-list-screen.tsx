import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconChecks from "@tabler/icons-react-native/IconChecks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApprovalRow } from "@/components/approvals/approval-row";
import { ScopeCaption } from "@/components/figures/scope-caption";
import { ListTemplate } from "@/components/templates/list-template";
import { ResultsDialog } from "@/components/ui/results-dialog";
import { useActor } from "@/contexts/account-context";
import { buildApprovalQueueQuery } from "@/hooks/approvals/queries";
import { useApproveOrders } from "@/hooks/approvals/use-approve-orders";
import { useAwaitingFigures } from "@/hooks/approvals/use-awaiting-figures";
import { useRecords } from "@/hooks/data/use-records";
import type { ItemResult } from "@/lib/bulk-results";
import type { RouteProps } from "@/navigation/types";
import { canBulkApprove, sumFigures, type Order } from "@domain";

/** About a day's orders of one team, so that "Select all" usually covers the queue. */
const FIRST_PAGE_SIZE = 150;

export function ApprovalListScreen({ route }: RouteProps<"Approvals">): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const scope = { teamId: route.params?.teamId };
  const orders = useRecords(buildApprovalQueueQuery(actor, FIRST_PAGE_SIZE, scope));
  const { figures, dayRange } = useAwaitingFigures(scope);
  const approveOrders = useApproveOrders();
  const [results, setResults] = useState<ItemResult[] | null>(null);

  async function approveSelection(selectedOrders: Order[]): Promise<boolean> {
    const newResults = await approveOrders(selectedOrders);
    setResults(newResults);
    return newResults !== null;
  }

  return (
    <>
      <ListTemplate
        title={t("dashboard.approvals.title")}
        query={orders}
        banner={<ScopeCaption scope={scope} detail={t("dashboard.approvals.oldestFirst")} />}
        renderRow={(order) => <ApprovalRow order={order} />}
        isSelectable={(order) => canBulkApprove(actor, order)}
        bulkActions={[{ label: t("orders.approve"), icon: IconCheck, onPress: approveSelection }]}
        formatCount={(count) => t("orders.count", { count })}
        totalCount={sumFigures(figures, dayRange).awaiting_order_count}
        empty={{
          icon: IconChecks,
          title: t("dashboard.approvals.empty"),
          description: t("dashboard.approvals.emptyHint"),
        }}
      />
      {results && (
        <ResultsDialog
          title={t("dashboard.approvals.results", {
            count: results.filter(({ isSuccess }) => isSuccess).length,
            total: results.length,
          })}
          results={results}
          onClose={() => setResults(null)}
        />
      )}
    </>
  );
}
