import { useNavigation } from "@react-navigation/native";
import IconUsersPlus from "@tabler/icons-react-native/IconUsersPlus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { useWorkingSet } from "@/hooks/data/use-working-set";

export function SetupTile(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoReps = useWorkingSet("profiles").data?.every(({ role }) => role !== "rep") ?? false;
  const hasNoProducts = useWorkingSet("products").data?.length === 0;
  if (!hasNoReps && !hasNoProducts) return null;

  return (
    <Card>
      <EmptyState
        icon={IconUsersPlus}
        title={t("dashboard.setup.title")}
        description={t("dashboard.setup.description")}
        action={{ label: t("dashboard.setup.action"), onPress: () => navigation.navigate("Admin") }}
      />
    </Card>
  );
}
