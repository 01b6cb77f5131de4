import { DeletionRequestListScreen } from "@/screens/accounts/deletion-request-list-screen";
import { HandoverScreen } from "@/screens/accounts/handover-screen";
import { TeamListScreen } from "@/screens/accounts/team-list-screen";
import { TeamScreen } from "@/screens/accounts/team-screen";
import { UserFormScreen } from "@/screens/accounts/user-form-screen";
import { UserListScreen } from "@/screens/accounts/user-list-screen";
import { UserScreen } from "@/screens/accounts/user-screen";
import { AdminScreen } from "@/screens/admin/admin-screen";
import { CompanyScreen } from "@/screens/admin/company-screen";
import { SUPERVISOR_ROLES, type Role } from "@domain";
import type { RouteTable } from "../types";

export type AccountParams = {
  Admin: undefined;
  Company: undefined;
  DeletionRequests: undefined;
  Handover: { repId?: string } | undefined;
  TeamDetail: { id: string };
  Teams: undefined;
  User: { id: string };
  /** Without `id` it invites a user, with `role` and `teamId` preselected. */
  UserForm: { id?: string; role?: Role; teamId?: string } | undefined;
  Users: undefined;
};

const roles = ["admin"] as const;

export const accountRoutes: RouteTable<AccountParams> = {
  Admin: { component: AdminScreen, path: "admin", roles },
  Company: { component: CompanyScreen, path: "admin/company", roles },
  DeletionRequests: { component: DeletionRequestListScreen, path: "admin/deletion-requests", roles },
  Handover: { component: HandoverScreen, path: "handover", roles: SUPERVISOR_ROLES },
  TeamDetail: { component: TeamScreen, path: "admin/teams/:id", roles },
  Teams: { component: TeamListScreen, path: "admin/teams", roles },
  User: { component: UserScreen, path: "admin/users/:id", roles },
  UserForm: { component: UserFormScreen, path: "admin/user-form", roles },
  Users: { component: UserListScreen, path: "admin/users", roles },
};
