import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import type { QueryState } from "@/lib/query-state";

export function LiveIndicator({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (query.status === "loading" || query.isRefreshing) return <Spinner />;

  const tone = query.isReconnecting ? "warning" : "success";
  return (
    <View role="status" className="flex-row items-center gap-1.5 px-1">
      <View className={`h-2 w-2 rounded-full bg-${tone}-accent`} />
      <Text variant="caption" color={tone} maxFontSizeMultiplier={1.3} className="font-medium">
        {t(query.isReconnecting ? "offline.reconnecting" : "dashboard.live")}
      </Text>
    </View>
  );
}
