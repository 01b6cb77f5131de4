import { PasswordLinkScreen } from "@/screens/auth/password-link-screen";
import { SetPasswordScreen } from "@/screens/auth/set-password-screen";
import { SignInScreen } from "@/screens/auth/sign-in-screen";
import type { RouteTable } from "../types";

export type AuthParams = {
  SignIn: { email?: string } | undefined;
  PasswordLink: { email?: string } | undefined;
  /** `oobCode` is the name that Firebase gives the code in its links. */
  SetPassword: { oobCode?: string } | undefined;
};

export const authRoutes: RouteTable<AuthParams> = {
  SignIn: { component: SignInScreen, path: "" },
  PasswordLink: { component: PasswordLinkScreen, path: "password-link" },
  SetPassword: { component: SetPasswordScreen, path: "set-password" },
};
