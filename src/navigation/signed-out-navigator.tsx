import type { ReactElement } from "react";
import { authRoutes } from "./routes/auth";
import { StackNavigator } from "./stack-navigator";

export function SignedOutNavigator(): ReactElement {
  return <StackNavigator routes={authRoutes} initialRouteName="SignIn" />;
}
