import { mapValues } from "es-toolkit";
import type { ReactElement } from "react";
import { useActor } from "@/contexts/account-context";
import { NotFoundScreen } from "@/screens/not-found-screen";
import { accountRoutes } from "./routes/accounts";
import { catalogRoutes } from "./routes/catalog";
import { generalRoutes } from "./routes/general";
import { integrationRoutes } from "./routes/integration";
import { messageRoutes } from "./routes/messages";
import { oversightRoutes } from "./routes/oversight";
import { reportRoutes } from "./routes/reports";
import { salesRoutes } from "./routes/sales";
import { taskRoutes } from "./routes/tasks";
import { visitRoutes } from "./routes/visits";
import { StackNavigator, type StackRoute } from "./stack-navigator";
import { TabNavigator } from "./tab-navigator";
import { TABS } from "./tabs";

const ROUTES: Record<string, StackRoute> = {
  Tabs: { component: TabNavigator, path: "", screens: mapValues(TABS, ({ path }) => path) },
  ...accountRoutes,
  ...catalogRoutes,
  ...generalRoutes,
  ...integrationRoutes,
  ...messageRoutes,
  ...oversightRoutes,
  ...reportRoutes,
  ...salesRoutes,
  ...taskRoutes,
  ...visitRoutes,
};

export function SignedInNavigator(): ReactElement {
  const { role } = useActor();
  const routes = mapValues(ROUTES, (route) =>
    route.roles && !route.roles.includes(role) ? { ...route, component: NotFoundScreen } : route,
  );
  return <StackNavigator routes={routes} initialRouteName="Tabs" />;
}
