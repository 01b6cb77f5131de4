import { accounts } from "./accounts";
import { admin } from "./admin";
import { auth } from "./auth";
import { catalog } from "./catalog";
import { common } from "./common";
import { customers } from "./customers";
import { dashboard } from "./dashboard";
import { errors } from "./errors";
import { imports } from "./imports";
import { integration } from "./integration";
import { messages } from "./messages";
import { offline } from "./offline";
import { orders } from "./orders";
import { plans } from "./plans";
import { profile } from "./profile";
import { refusals } from "./refusals";
import { reports } from "./reports";
import { roles } from "./roles";
import { startup } from "./startup";
import { tabs } from "./tabs";
import { targets } from "./targets";
import { tasks } from "./tasks";
import { validation } from "./validation";
import { visits } from "./visits";

export const en = {
  accounts,
  admin,
  auth,
  catalog,
  common,
  customers,
  dashboard,
  errors,
  imports,
  integration,
  messages,
  offline,
  orders,
  plans,
  profile,
  refusals: {
    ...refusals,
    ...accounts.refusals,
    ...catalog.refusals,
    ...integration.refusals,
  },
  reports,
  roles,
  startup,
  tabs,
  targets,
  tasks,
  validation,
  visits,
};
