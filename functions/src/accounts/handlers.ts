import type { accountCallables } from "@domain";
import type { CallableHandlers } from "../lib/context";
import { getCompanyOptions, updateCompany } from "./company";
import { completeDeletionRequest, recordDeletionRequest, refuseDeletionRequest } from "./deletion-requests";
import { handOverCustomers } from "./handover";
import { inviteUser, resendInvitation, sendUnsentInvitations } from "./invitations";
import { deleteTeam, saveTeam } from "./teams";
import { setUserActive, updateUser } from "./users";

export const accountHandlers: CallableHandlers<typeof accountCallables> = {
  inviteUser,
  resendInvitation,
  sendUnsentInvitations,
  updateUser,
  setUserActive,
  handOverCustomers,
  saveTeam,
  deleteTeam,
  getCompanyOptions,
  updateCompany,
  recordDeletionRequest,
  refuseDeletionRequest,
  completeDeletionRequest,
};
