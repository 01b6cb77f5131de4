import IconCalendarShare from "@tabler/icons-react-native/IconCalendarShare";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CopyWeekButton } from "@/components/plans/copy-week-button";
import { MoveDialog } from "@/components/plans/move-dialog";
import { ReorderButton } from "@/components/plans/reorder-button";
import { WeekCard } from "@/components/plans/week-card";
import { ListTemplate } from "@/components/templates/list-template";
import { Select } from "@/components/ui/select";
import { VisitRow } from "@/components/visits/visit-row";
import { useActor } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { useAgenda } from "@/hooks/plans/use-agenda";
import { usePlanActions } from "@/hooks/plans/use-plan-actions";
import { usePersonName, usePersonOptions } from "@/hooks/use-people";
import type { RouteProps } from "@/navigation/types";
import { dayKeySchema, getWeekRange, isPlanEditable, isPlanned, isSupervisor, type Visit } from "@domain";

interface MoveRequest {
  visits: Visit[];
  resolve: (hasMoved: boolean) => void;
}

export function AgendaScreen({ route: { params = {} }, navigation }: RouteProps<"Agenda">): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const today = useToday();
  const getPersonName = usePersonName();
  const repOptions = [{ value: "", label: t("plans.everyone") }, ...usePersonOptions()];
  const { removePlans } = usePlanActions();
  const [moveRequest, setMoveRequest] = useState<MoveRequest | null>(null);

  const repId = isSupervisor(actor) ? params.repId : actor.id;
  const day = dayKeySchema.catch(today).parse(params.day);
  const week = getWeekRange(day);
  const { visits, countVisits } = useAgenda(repId, day);
  const plannedVisits = visits.data?.filter(isPlanned) ?? [];
  const isWholeCompany = actor.role === "admin" && repId === undefined;

  function closeMoveDialog(hasMoved: boolean): void {
    moveRequest?.resolve(hasMoved);
    setMoveRequest(null);
  }

  const banner = (
    <>
      {isSupervisor(actor) && (
        <Select
          label={t("roles.rep")}
          options={repOptions}
          value={repId ?? ""}
          onChange={(value) => navigation.setParams({ repId: value || undefined })}
        />
      )}
      <WeekCard
        selectedDay={day}
        countVisits={countVisits}
        onSelect={(newDay) => navigation.setParams({ day: newDay })}
      >
        {week.to >= today && !isWholeCompany && <CopyWeekButton repId={repId} week={week} />}
      </WeekCard>
    </>
  );

  return (
    <>
      <ListTemplate
        title={t("plans.agenda")}
        headerActions={
          repId !== undefined && plannedVisits.length > 1 && <ReorderButton visits={plannedVisits} />
        }
        banner={banner}
        query={visits}
        getSectionTitle={repId === undefined ? ({ rep_id }) => getPersonName(rep_id) : undefined}
        renderRow={(visit) => <VisitRow visit={visit} omitsDay omitsRep />}
        formatCount={(count) => t("visits.count", { count })}
        create={{
          label: t("plans.new"),
          onPress: () => navigation.navigate("VisitPlanForm", { repId, day }),
        }}
        isSelectable={isPlanEditable}
        bulkActions={[
          { label: t("plans.remove"), icon: IconTrash, variant: "outline", onPress: removePlans },
          {
            label: t("plans.move"),
            icon: IconCalendarShare,
            onPress: (selectedVisits) =>
              new Promise((resolve) => setMoveRequest({ visits: selectedVisits, resolve })),
          },
        ]}
        empty={{
          icon: IconRoute,
          title: t("plans.emptyDay"),
          description: day < today ? undefined : t("plans.emptyDayHint"),
        }}
      />
      {moveRequest && <MoveDialog visits={moveRequest.visits} onClose={closeMoveDialog} />}
    </>
  );
}
