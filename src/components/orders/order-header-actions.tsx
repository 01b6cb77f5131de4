import { useNavigation } from "@react-navigation/native";
import IconShare from "@tabler/icons-react-native/IconShare";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button";
import { useCompany } from "@/contexts/account-context";
import { useFormatter } from "@/contexts/formatter-context";
import { useServices } from "@/contexts/services-context";
import { useCustomer } from "@/hooks/customers/use-customer";
import { useDeleteDraft } from "@/hooks/orders/use-delete-draft";
import { usePersonName } from "@/hooks/use-people";
import { buildOrderHtml } from "@/lib/order-html";
import type { Order } from "@domain";

function SharePdfButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const formatter = useFormatter();
  const company = useCompany();
  const customer = useCustomer(order.customer_id).data ?? null;
  const repName = usePersonName()(order.rep_id);

  function sharePdf(): Promise<void> {
    return files.sharePdf(
      `${order.number}.pdf`,
      buildOrderHtml({ order, customer, companyName: company.name, repName, formatter, t }),
    );
  }
  return <IconButton icon={IconShare} label={t("orders.sharePdf")} onPress={sharePdf} />;
}

export function OrderHeaderActions({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft();

  async function deleteAndLeave(): Promise<void> {
    if (await deleteDraft(order)) navigation.goBack();
  }

  if (order.status === "draft")
    return <IconButton icon={IconTrash} label={t("orders.deleteDraft")} onPress={deleteAndLeave} />;
  return order.status === "rejected" ? null : <SharePdfButton order={order} />;
}
