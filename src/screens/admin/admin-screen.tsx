import IconBuilding from "@tabler/icons-react-native/IconBuilding";
import IconPackage from "@tabler/icons-react-native/IconPackage";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AttentionCard } from "@/components/admin/attention-card";
import { SetupChecklist } from "@/components/admin/setup-checklist";
import { Screen } from "@/components/templates/screen";
import { ScrollContent } from "@/components/templates/scroll-content";
import { SectionCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { RouteProps } from "@/navigation/types";

const SECTIONS = [
  { name: "people", icon: IconUsers, routeNames: ["Users", "Teams", "Handover", "DeletionRequests"] },
  { name: "sales", icon: IconPackage, routeNames: ["Products", "Targets"] },
  { name: "company", icon: IconBuilding, routeNames: ["Import", "IntegrationLog", "Company"] },
] as const;

export function AdminScreen({ navigation }: RouteProps<"Admin">): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <Screen title={t("common.admin")}>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <SetupChecklist />
        <AttentionCard />
        {SECTIONS.map(({ name, icon, routeNames }) => (
          <SectionCard key={name} icon={icon} title={t(`admin.sections.${name}`)}>
            {routeNames.map((routeName) => (
              <ListRow
                key={routeName}
                title={t(`admin.entries.${routeName}.title`)}
                subtitle={t(`admin.entries.${routeName}.hint`)}
                onPress={() =>
                  routeName === "Import"
                    ? navigation.navigate(routeName, { kind: "products" })
                    : navigation.navigate(routeName)
                }
              />
            ))}
          </SectionCard>
        ))}
      </ScrollContent>
    </Screen>
  );
}
