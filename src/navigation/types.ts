import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { FunctionComponent } from "react";
import type { Role } from "@domain";
import type { AccountParams } from "./routes/accounts";
import type { AuthParams } from "./routes/auth";
import type { CatalogParams } from "./routes/catalog";
import type { GeneralParams } from "./routes/general";
import type { IntegrationParams } from "./routes/integration";
import type { MessageParams } from "./routes/messages";
import type { OversightParams } from "./routes/oversight";
import type { ReportParams } from "./routes/reports";
import type { SalesParams } from "./routes/sales";
import type { TaskParams } from "./routes/tasks";
import type { VisitParams } from "./routes/visits";

export type TabParams = Record<"Home" | "Tasks" | "Customers" | "Orders" | "Team" | "Reports", undefined>;

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AuthParams &
  CatalogParams &
  GeneralParams &
  IntegrationParams &
  MessageParams &
  OversightParams &
  ReportParams &
  SalesParams &
  TaskParams &
  VisitParams;

export type RouteName = keyof StackParams;
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;

export interface RouteDefinition<Props> {
  component: FunctionComponent<Props>;
  /** The deep link's path. */
  path: string;
  /** Other roles see "Not found". The default is every role. */
  roles?: readonly Role[];
}

export type RouteTable<Params> = { [Name in keyof Params & RouteName]: RouteDefinition<RouteProps<Name>> };
