import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "@/components/ui/empty-state";
import type { StartupFailure } from "./start-app";

export function StartupFailureScreen({ failure }: { failure: StartupFailure }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const names = failure.status === "invalid_settings" ? failure.invalidNames.join(", ") : "";
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <EmptyState
        icon={IconAlertTriangle}
        title={t(`startup.${failure.status}.title`)}
        description={t(`startup.${failure.status}.message`, { names })}
      />
    </ScrollView>
  );
}
