import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useFormatter } from "@/contexts/formatter-context";
import { joinDetails } from "@/lib/format";
import { isSyncBlocked, type Order } from "@domain";
import { RetryButton } from "./retry-button";
import { SyncSummary } from "./sync-summary";

export function SyncOrderRow({ order }: { order: Order }): ReactElement {
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  return (
    <ListRow
      title={order.customer_name}
      subtitle={joinDetails(order.number, formatMoney(order.total))}
      trailingControl={isSyncBlocked(order) && <RetryButton order={order} className="mr-3" />}
      onPress={() => navigation.navigate("Order", { id: order.id })}
    >
      <SyncSummary order={order} variant="caption" />
    </ListRow>
  );
}
