import { SignInScreen } from "@/screens/auth/sign-in-screen";
import type { RouteTable } from "../types";

export type AuthParams = { SignIn: undefined };

export const authRoutes: RouteTable<AuthParams> = {
  SignIn: { component: SignInScreen, path: "" },
};
