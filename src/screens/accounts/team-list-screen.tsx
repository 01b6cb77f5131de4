import IconUsersGroup from "@tabler/icons-react-native/IconUsersGroup";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TeamNameDialog } from "@/components/accounts/team-name-dialog";
import { ListTemplate } from "@/components/templates/list-template";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { useTeamMembers } from "@/hooks/accounts/use-team-members";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useTeams } from "@/hooks/use-teams";
import { joinDetails } from "@/lib/format";
import { mapQueryState } from "@/lib/query-state";
import type { RouteProps } from "@/navigation/types";
import type { Team } from "@domain";

export function TeamListScreen({ navigation }: RouteProps<"Teams">): ReactElement {
  const { t } = useTranslation();
  const sortedTeams = useTeams();
  const query = mapQueryState(useWorkingSet("teams"), () => sortedTeams);
  const getTeamMembers = useTeamMembers();
  const nameDialog = useDisclosure();

  function renderRow({ id, name }: Team): ReactElement {
    const { members, managers } = getTeamMembers(id);
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(
          t("accounts.teams.memberCount", { count: members.length }),
          ...managers.map(({ full_name }) => full_name),
        )}
        leading={<Avatar name={name} />}
        trailing={managers.length === 0 && <Badge label={t("accounts.teams.noManager")} tone="warning" />}
        onPress={() => navigation.navigate("TeamDetail", { id })}
      />
    );
  }

  return (
    <>
      <ListTemplate
        title={t("accounts.teams.title")}
        query={query}
        renderRow={renderRow}
        formatCount={(count) => t("accounts.teams.count", { count })}
        create={{ label: t("accounts.teams.add"), onPress: nameDialog.open }}
        empty={{
          icon: IconUsersGroup,
          title: t("accounts.teams.empty"),
          description: t("accounts.teams.emptyHint"),
        }}
      />
      {nameDialog.isOpen && <TeamNameDialog onClose={nameDialog.close} />}
    </>
  );
}
