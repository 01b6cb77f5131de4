import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryFallback } from "@/components/templates/query-fallback";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/contexts/formatter-context";
import type { QueryState } from "@/lib/query-state";
import type { OpenWorkCounts } from "@domain";

const COLLECTIONS = ["customers", "visits", "tasks", "orders"] as const;

export function OpenWorkSummary({ query }: { query: QueryState<OpenWorkCounts> }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const counts = query.data;
  if (!counts) return <QueryFallback query={query} isCompact />;
  return (
    <View className="gap-2">
      {COLLECTIONS.map((collection) => (
        <View key={collection} accessible className="flex-row items-center gap-3">
          <Text variant="small" color="neutral" className="flex-1">
            {t(`accounts.openWork.${collection}`)}
          </Text>
          <Text variant="label" className="font-bold">
            {formatNumber(counts[collection])}
          </Text>
        </View>
      ))}
    </View>
  );
}
