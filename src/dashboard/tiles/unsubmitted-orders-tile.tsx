import { useNavigation } from "@react-navigation/native";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconSend from "@tabler/icons-react-native/IconSend";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OrderRow } from "@/components/orders/order-row";
import { Button } from "@/components/ui/button";
import { CardBody } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ResultsDialog } from "@/components/ui/results-dialog";
import { useWorkspace } from "@/contexts/workspace-context";
import { useNetworkStatus } from "@/hooks/data/use-network-status";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import { submitDraft } from "@/hooks/orders/submit-draft";
import { useUnfinishedOrders } from "@/hooks/orders/use-unfinished-orders";
import { processOrders, type ItemOutcome, type ItemResult } from "@/lib/bulk-results";
import type { Order } from "@domain";
import { Tile } from "../tile";

const SUBMIT_CONCURRENCY = 4;

function UnfinishedOrdersTile(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editor } = useWorkspace();
  const unfinishedOrders = useUnfinishedOrders();
  if (unfinishedOrders.length === 0) return null;

  return (
    <Tile title={t("orders.unfinished", { count: unfinishedOrders.length })} icon={IconPencil} tone="warning">
      {unfinishedOrders.map(({ formKey, params, values }) => (
        <ListRow
          key={formKey}
          title={editor.findRecord("customers", values.customer_id)?.name ?? t("customers.newOrder")}
          subtitle={t("orders.lineCount", { count: values.lines.length })}
          onPress={() => navigation.navigate("OrderForm", params)}
        />
      ))}
    </Tile>
  );
}

function ReadyOrdersTile(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const isOnline = useNetworkStatus() === "online";
  const readyDrafts = useWorkingSet("drafts").data?.filter((draft) => draft.ready_to_submit) ?? [];
  const [results, setResults] = useState<ItemResult[] | null>(null);

  async function submitReadyDraft(draft: Order): Promise<ItemOutcome> {
    const result = await submitDraft(workspace, draft);
    if (result.outcome === "repriced") return { isSuccess: false, message: t("orders.reviewPrices") };
    return { isSuccess: true, message: t("orders.submittedAs", { number: result.order.number }) };
  }

  async function submitAll(): Promise<void> {
    setResults(await processOrders(readyDrafts, submitReadyDraft, SUBMIT_CONCURRENCY));
  }

  return (
    <>
      {isOnline && readyDrafts.length > 0 && (
        <Tile title={t("orders.readyCount", { count: readyDrafts.length })} icon={IconSend} tone="info">
          <CardBody className="border-b border-border">
            <Button label={t("orders.submitAll")} onPress={submitAll} />
          </CardBody>
          {readyDrafts.map((draft) => (
            <OrderRow key={draft.id} order={draft} />
          ))}
        </Tile>
      )}
      {results && (
        <ResultsDialog title={t("orders.submitResults")} results={results} onClose={() => setResults(null)} />
      )}
    </>
  );
}

/** Orders that the user could forget: half-written ones, and drafts that waited for a connection. */
export function UnsubmittedOrdersTile(): ReactElement {
  return (
    <>
      <UnfinishedOrdersTile />
      <ReadyOrdersTile />
    </>
  );
}
