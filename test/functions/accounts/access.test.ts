import { randomUUID } from "node:crypto";
import { testCallableAccess } from "../../support/callable-table";
import { setUpTestServer } from "../../support/jest-server";
import { buildDeletionRequest, buildProfile } from "../../support/records";

const server = setUpTestServer();

const USER_FIELDS = { full_name: "Nora Vance", role: "rep", team_id: "north" };

async function insertInvitedUser(inputFields) {
  const { id } = await server.insertRecord("profiles", buildProfile({ invitation: "sent" }));
  await server.insertRecord("deletionRequests", buildDeletionRequest({ id }));
  return { user_id: id, ...inputFields };
}

const ADMIN_INPUTS = {
  inviteUser: () => ({ ...USER_FIELDS, email: `${randomUUID()}@example.com` }),
  resendInvitation: () => insertInvitedUser(),
  sendUnsentInvitations: () => ({}),
  updateUser: ({ owner }) => ({ ...USER_FIELDS, user_id: owner.id }),
  setUserActive: () => insertInvitedUser({ active: false }),
  saveTeam: () => ({ team_id: "north", name: "Coast" }),
  deleteTeam: () => ({ team_id: "west" }),
  getCompanyOptions: () => ({ locale: "en" }),
  updateCompany: () => ({ name: "Northwind", currency: "EUR", time_zone: "UTC" }),
  recordDeletionRequest: () => insertInvitedUser(),
  refuseDeletionRequest: () => insertInvitedUser({ note: "Under legal hold" }),
  completeDeletionRequest: () => insertInvitedUser(),
};

testCallableAccess(server, [
  ...Object.entries(ADMIN_INPUTS).map(([name, arrangeInput]) => ({ name, arrangeInput, allowed: ["admin"] })),
  {
    name: "handOverCustomers",
    arrangeInput: ({ owner, teammate }) => ({
      owner_id: owner.id,
      recipient_id: teammate.id,
      customer_ids: null,
    }),
    allowed: ["ownManager", "admin"],
  },
]);
