import type { ReactElement, ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { Card, CardBody } from "@/components/ui/card";

/** A scrolling column of cards. */
export function ScrollContent({
  onRefresh,
  children,
}: {
  onRefresh?: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 p-4"
      refreshControl={onRefresh && <RefreshControl refreshing={false} onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

/** The card of actions that stays at the bottom of a screen. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="bg-page px-4 pb-3 pt-2">
      <Card>
        <CardBody>{children}</CardBody>
      </Card>
    </View>
  );
}
