import type { CallableHandler } from "../lib/context";
import { updateAccount } from "./profiles";
import { syncWorkTeam } from "./team-change";

export const updateUser: CallableHandler<"updateUser"> = async ({ user_id, ...fields }, context) => {
  const profile = await updateAccount(context, user_id, fields);
  // Also when `team_id` is unchanged, so that saving again completes an interrupted change of team.
  await syncWorkTeam(context, user_id);
  return profile;
};

export const setUserActive: CallableHandler<"setUserActive"> = ({ user_id, active }, context) =>
  updateAccount(context, user_id, { active });
