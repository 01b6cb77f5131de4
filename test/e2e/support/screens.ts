import { expect, type Page } from "@playwright/test";
import { COMPANY_CHANNEL, getDayKey, getMonthKey, getMonthRange, type Role } from "@domain";
import type { CompanyRecords } from "../../../dev/demo/generate-company";

const LOAD_TIMEOUT_MS = 60_000;

export const SIGNED_OUT_PATHS = { SignIn: "/", PasswordLink: "/password-link", SetPassword: "/set-password" };

/** Every screen that `role` has, with a link that opens it on the records of the company's first rep. */
export function listScreens(role: Role, company: CompanyRecords): { name: string; path: string }[] {
  const rep = company.profiles.find((profile) => profile.role === "rep");
  const order = company.orders.find(({ rep_id, status }) => rep_id === rep.id && status === "approved");
  const visit = company.visits.find(({ rep_id, status }) => rep_id === rep.id && status === "completed");
  const task = company.tasks.findLast(({ assignee_id }) => assignee_id === rep.id);
  const { from, to } = getMonthRange(getMonthKey(getDayKey(Date.now(), company.settings[0].time_zone)));
  const month = `from=${from}&to=${to}`;

  const repPaths = {
    Home: "/",
    Tasks: "/tasks",
    Task: `/tasks/${task.id}`,
    TaskForm: "/task-form",
    Customers: "/customers",
    Customer: `/customers/${order.customer_id}`,
    CustomerForm: `/customer-form?id=${order.customer_id}`,
    Visit: `/visits/${visit.id}`,
    Agenda: "/agenda",
    VisitPlanForm: `/visit-plan-form?customerId=${order.customer_id}`,
    Orders: "/orders",
    Order: `/orders/${order.id}`,
    OrderForm: `/order-form?copyOrderId=${order.id}`,
    FigureOrders: `/figures/orders?${month}`,
    FigureVisits: `/figures/visits?${month}`,
    Team: "/team",
    Channel: `/team/${COMPANY_CHANNEL}`,
    Outbox: "/outbox",
    Profile: "/profile",
  };
  const managerPaths = {
    ...repPaths,
    Approvals: "/approvals",
    Leaderboard: `/figures/leaderboard?${month}`,
    RepVisits: `/figures/reps?${month}`,
    Handover: `/handover?repId=${rep.id}`,
    Reports: "/reports",
    ActivityLog: `/reports/activity?${month}`,
    FlaggedVisits: `/reports/flagged-visits?${month}&flag=distant`,
  };
  const adminPaths = {
    ...managerPaths,
    Admin: "/admin",
    Company: "/admin/company",
    Users: "/admin/users",
    User: `/admin/users/${rep.id}`,
    UserForm: "/admin/user-form",
    Teams: "/admin/teams",
    TeamDetail: `/admin/teams/${rep.team_id}`,
    Targets: "/admin/targets",
    Products: "/admin/products",
    ProductForm: `/admin/product-form?id=${company.products[0].id}`,
    Import: "/admin/import/customers",
    DeletionRequests: "/admin/deletion-requests",
    IntegrationLog: "/admin/integration",
  };
  const paths = { rep: repPaths, manager: managerPaths, admin: adminPaths }[role];
  return Object.entries(paths).map(([name, path]) => ({ name, path }));
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole("progressbar", { name: /^(Loading|Cargando)…$/ })).toHaveCount(0, {
    timeout: LOAD_TIMEOUT_MS,
  });
}

/** Opens `path` in the running app, as a link does on a phone, and waits for the screen's data. */
export async function followLink(page: Page, path: string): Promise<void> {
  await page.evaluate(async (url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, path);
  await waitUntilLoaded(page);
}
