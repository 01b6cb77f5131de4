import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import type { Tone } from "@/constants/colors";
import { usePersonName } from "@/hooks/use-people";
import { useTeamName } from "@/hooks/use-teams";
import { joinDetails } from "@/lib/format";
import { getUserStatus, type Profile, type UserStatus } from "@domain";

const STATUS_TONES: Record<UserStatus, Tone> = {
  active: "success",
  invited: "info",
  unsent: "warning",
  deactivated: "neutral",
  anonymized: "neutral",
};

export function UserStatusBadge({ user }: { user: Profile }): ReactElement {
  const { t } = useTranslation();
  const status = getUserStatus(user);
  return <Badge label={t(`accounts.users.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function UserRow({ user }: { user: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPersonName = usePersonName();
  const getTeamName = useTeamName();
  const name = getPersonName(user.id);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(t(`roles.${user.role}`), user.team_id && getTeamName(user.team_id))}
      leading={<Avatar name={name} />}
      trailing={getUserStatus(user) !== "active" && <UserStatusBadge user={user} />}
      onPress={() => navigation.navigate("User", { id: user.id })}
    />
  );
}
