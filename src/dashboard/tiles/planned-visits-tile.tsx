import { useNavigation } from "@react-navigation/native";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RoundRow } from "@/components/plans/round-row";
import { QueryRows } from "@/components/templates/query-rows";
import { useActor } from "@/contexts/account-context";
import { useRound } from "@/hooks/visits/use-round";
import { mapQueryState } from "@/lib/query-state";
import { Tile } from "../tile";

const MAX_ROW_COUNT = 3;

export function PlannedVisitsTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const round = useRound();
  const totalCount = round.data?.length ?? 0;
  const completedCount = round.data?.filter(({ status }) => status === "completed").length ?? 0;
  return (
    <Tile
      title={t("plans.plannedVisits")}
      icon={IconRoute}
      tone="info"
      countText={totalCount > 0 ? t("plans.progress", { completedCount, totalCount }) : undefined}
      onSeeAll={() => navigation.navigate("Agenda", { repId: actor.id })}
    >
      <QueryRows
        query={mapQueryState(round, (visits) => visits.slice(0, MAX_ROW_COUNT))}
        emptyText={t("plans.noneToday")}
        renderRow={(visit) => (
          <RoundRow visit={visit} onPickCustomer={({ id }) => navigation.navigate("Customer", { id })} />
        )}
      />
    </Tile>
  );
}
