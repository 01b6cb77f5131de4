import { useTranslation } from "react-i18next";
import { useActor } from "@/contexts/account-context";
import { mapQueryState, type QueryState } from "@/lib/query-state";
import { COMPANY_CHANNEL, listChannelIds } from "@domain";
import { useWorkingSet } from "../data/use-working-set";
import { useTeamName, useTeams } from "../use-teams";

export interface Channel {
  id: string;
  name: string;
}

/** The channels that the user may read. */
export function useChannels(): QueryState<Channel[]> {
  const { t } = useTranslation();
  const actor = useActor();
  const getTeamName = useTeamName();
  const teamIds = useTeams().map(({ id }) => id);
  return mapQueryState(useWorkingSet("teams"), () =>
    listChannelIds(actor, teamIds).map((id) => ({
      id,
      name: id === COMPANY_CHANNEL ? t("messages.companyChannel") : getTeamName(id),
    })),
  );
}
