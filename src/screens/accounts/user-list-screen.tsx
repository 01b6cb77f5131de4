import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { sortBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UnsentInvitationsNotice } from "@/components/accounts/unsent-invitations-notice";
import { UserRow } from "@/components/accounts/user-row";
import type { ListFilter } from "@/components/templates/list-filters";
import { ListTemplate } from "@/components/templates/list-template";
import { IconButton } from "@/components/ui/icon-button";
import { useWorkingSet } from "@/hooks/data/use-working-set";
import { useTeamOptions } from "@/hooks/use-teams";
import { mapQueryState } from "@/lib/query-state";
import type { RouteProps } from "@/navigation/types";
import { foldText, isInvited, matchesSearch, ROLES, type Profile } from "@domain";

const GROUPS = ["all", "invited", "deactivated"] as const;
type Group = (typeof GROUPS)[number];

const GROUP_PREDICATES: Record<Group, (user: Profile) => boolean> = {
  all: ({ anonymized }) => !anonymized,
  invited: isInvited,
  deactivated: ({ active }) => !active,
};

function useUserFilters(): [filters: ListFilter[], matchesFilters: (user: Profile) => boolean] {
  const { t } = useTranslation();
  const [roles, setRoles] = useState<string[]>([]);
  const [teamIds, setTeamIds] = useState<string[]>([]);
  const roleOptions = ROLES.map((value) => ({ value, label: t(`roles.${value}`) }));
  const teamOptions = useTeamOptions();
  return [
    [
      { label: t("common.role"), options: roleOptions, values: roles, onChange: setRoles, allowsMany: true },
      {
        label: t("common.team"),
        options: teamOptions,
        values: teamIds,
        onChange: setTeamIds,
        allowsMany: true,
      },
    ],
    ({ role, team_id }) =>
      (roles.length === 0 || roles.includes(role)) &&
      (teamIds.length === 0 || teamIds.some((id) => id === team_id)),
  ];
}

export function UserListScreen({ navigation }: RouteProps<"Users">): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [group, setGroup] = useState<Group>("all");
  const [filters, matchesFilters] = useUserFilters();

  const users = mapQueryState(useWorkingSet("profiles"), (profiles) => {
    const matches = profiles
      .filter(GROUP_PREDICATES[group])
      .filter(matchesFilters)
      .filter(({ full_name, email }) => matchesSearch({ name: `${full_name} ${email}` }, searchText));
    return sortBy(matches, [({ active }) => !active, "anonymized", ({ full_name }) => foldText(full_name)]);
  });
  const groupOptions = GROUPS.map((value) => ({ value, label: t(`accounts.users.groups.${value}`) }));

  return (
    <ListTemplate
      title={t("accounts.users.title")}
      headerActions={
        <IconButton
          icon={IconFileImport}
          label={t("accounts.users.import")}
          onPress={() => navigation.navigate("Import", { kind: "users" })}
        />
      }
      query={users}
      search={{
        placeholder: t("accounts.users.searchPlaceholder"),
        value: searchText,
        onChange: setSearchText,
      }}
      mainFilter={{ label: t("common.show"), options: groupOptions, value: group, onChange: setGroup }}
      filters={filters}
      banner={<UnsentInvitationsNotice />}
      renderRow={(user) => <UserRow user={user} />}
      formatCount={(count) => t("accounts.users.count", { count })}
      create={{ label: t("accounts.users.invite"), onPress: () => navigation.navigate("UserForm") }}
      empty={{
        icon: IconUsers,
        title: t(`accounts.users.empty.${group}`),
        description: t("accounts.users.emptyHint"),
      }}
    />
  );
}
