import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { use, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ConflictStrip } from "@/components/offline/conflict-strip";
import { ConnectionStrip } from "@/components/offline/connection-strip";
import { OpenVisitStrip } from "@/components/visits/open-visit-strip";
import type { QueryState } from "@/lib/query-state";
import { ScreenHeader } from "./screen-header";

export interface ScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** The screen's main data, whose refreshing and reconnecting are shown at the top. */
  query?: QueryState<unknown>;
  children: ReactNode;
}

function StatusStrips({ isReconnecting }: { isReconnecting: boolean }): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <>
      <ConnectionStrip isReconnecting={isReconnecting} />
      <ConflictStrip />
      <OpenVisitStrip />
    </>
  );
}

/** The frame of every signed-in screen: header, status strips and safe areas. */
export function Screen({ title, headerActions, query, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingBottom: isTab ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <ScreenHeader title={title} isTab={isTab} isRefreshing={query?.isRefreshing ?? false}>
        {headerActions}
      </ScreenHeader>
      <StatusStrips isReconnecting={query?.isReconnecting ?? false} />
      <View className="w-full max-w-content flex-1 self-center">{children}</View>
    </View>
  );
}
