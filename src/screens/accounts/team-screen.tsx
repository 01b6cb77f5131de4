import { useNavigation } from "@react-navigation/native";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import IconUserStar from "@tabler/icons-react-native/IconUserStar";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { difference } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TeamNameDialog } from "@/components/accounts/team-name-dialog";
import { UserRow } from "@/components/accounts/user-row";
import { DetailTemplate } from "@/components/templates/detail-template";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { SectionCard } from "@/components/ui/card";
import { EmptyNote } from "@/components/ui/empty-state";
import { HeaderCard } from "@/components/ui/header-card";
import { IconButton } from "@/components/ui/icon-button";
import { useWorkspace } from "@/contexts/workspace-context";
import { useTeamMembers } from "@/hooks/accounts/use-team-members";
import { useRecord } from "@/hooks/data/use-record";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { useDisclosure } from "@/hooks/use-disclosure";
import { askConfirmation } from "@/lib/confirmation";
import { showToast } from "@/lib/toast";
import type { RouteProps } from "@/navigation/types";
import type { Profile, Team } from "@domain";

const ROLE_ICONS = { manager: IconUserStar, rep: IconUsers };

function TeamActions({ team, isEmpty }: { team: Team; isEmpty: boolean }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { callFunction, workingSet } = useWorkspace();
  const nameDialog = useDisclosure();

  async function deleteTeam(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("accounts.teams.deleteTitle", { name: team.name }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await callFunction("deleteTeam", { team_id: team.id });
    // The working set's listener cannot see a record leave.
    workingSet.verifyCounts();
    closeScreen();
    showToast(t("accounts.teams.deleted"));
  }

  return (
    <>
      <IconButton icon={IconPencil} label={t("accounts.teams.rename")} onPress={nameDialog.open} />
      {isEmpty && <IconButton icon={IconTrash} label={t("accounts.teams.delete")} onPress={deleteTeam} />}
      {nameDialog.isOpen && <TeamNameDialog team={team} onClose={nameDialog.close} />}
    </>
  );
}

interface MembersCardProps {
  teamId: string;
  role: keyof typeof ROLE_ICONS;
  members: Profile[];
}

function MembersCard({ teamId, role, members }: MembersCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteButton = (
    <Button
      variant="link"
      size="small"
      label={t("accounts.teams.invite")}
      accessibleName={t(`accounts.teams.${role}.invite`)}
      onPress={() => navigation.navigate("UserForm", { role, teamId })}
    />
  );
  return (
    <SectionCard icon={ROLE_ICONS[role]} title={t(`accounts.teams.${role}.title`)} action={inviteButton}>
      {members.map((user) => (
        <UserRow key={user.id} user={user} />
      ))}
      {members.length === 0 && <EmptyNote text={t(`accounts.teams.${role}.empty`)} />}
    </SectionCard>
  );
}

export function TeamScreen({ route }: RouteProps<"TeamDetail">): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useRecord("teams", id);
  const getTeamMembers = useTeamMembers();
  const { members, managers } = getTeamMembers(id);
  return (
    <DetailTemplate
      title={t("common.team")}
      query={query}
      renderHeaderActions={(team) => <TeamActions team={team} isEmpty={members.length === 0} />}
    >
      {({ name }) => (
        <>
          <HeaderCard
            title={name}
            subtitle={t("accounts.teams.memberCount", { count: members.length })}
            leading={<Avatar name={name} variant="header" />}
          />
          <MembersCard teamId={id} role="manager" members={managers} />
          <MembersCard teamId={id} role="rep" members={difference(members, managers)} />
        </>
      )}
    </DetailTemplate>
  );
}
