import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyNote, EmptyState } from "@/components/ui/empty-state";
import { Skeleton } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/error-message";
import type { QueryState } from "@/lib/query-state";

interface QueryFallbackProps {
  query: QueryState<unknown>;
  /** For a card or tile instead of a whole screen. */
  isCompact?: boolean;
}

/** What is shown while `query` has no data: a skeleton, "needs a connection" or the error. */
export function QueryFallback({ query, isCompact = false }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.status !== "offline" && query.status !== "error")
    return <Skeleton rowCount={isCompact ? 2 : 6} />;

  const isOffline = query.status === "offline";
  const description = isOffline ? t("errors.notOnPhone") : getErrorMessage(query.error);
  if (isCompact) return <EmptyNote text={description} />;
  return (
    <EmptyState
      icon={isOffline ? IconCloudOff : IconAlertTriangle}
      title={t(isOffline ? "errors.needsConnection" : "errors.loadFailed")}
      description={description}
      action={{ label: t("common.tryAgain"), variant: "outline", onPress: query.refetch }}
    />
  );
}
