import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useStore } from "zustand";
import { AuthLayout } from "@/components/auth/auth-layout";
import { PasswordField } from "@/components/forms/password-field";
import { EMAIL_INPUT_PROPS, TextField } from "@/components/forms/text-field";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useSession } from "@/contexts/session-context";
import { getErrorMessage } from "@/lib/error-message";
import type { RouteProps } from "@/navigation/types";
import { emailSchema } from "@domain";

const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1, "required") });

function SessionEndNotice(): ReactElement | null {
  const { t } = useTranslation();
  const end = useStore(useSession().store, (state) => (state.status === "signed_out" ? state.end : null));
  if (!end) return null;
  return (
    <Notice
      tone="danger"
      title={t(end.reason === "deactivated" ? "auth.failures.account_deactivated" : "auth.sessionExpired")}
      message={end.unsentCount > 0 ? t("auth.unsentKept", { count: end.unsentCount }) : undefined}
    />
  );
}

export function SignInScreen({ route, navigation }: RouteProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {
    control,
    getValues,
    handleSubmit,
    setFocus,
    formState: { isSubmitting },
  } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: route.params?.email ?? "", password: "" },
  });

  const signIn = handleSubmit(async ({ email, password }) => {
    setErrorMessage(null);
    await session.signIn(email, password).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  });

  return (
    <AuthLayout subtitle={t("auth.signInSubtitle")}>
      {errorMessage === null ? <SessionEndNotice /> : <Notice tone="danger" title={errorMessage} />}
      <TextField
        control={control}
        name="email"
        label={t("auth.email")}
        placeholder={t("auth.emailPlaceholder")}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
        {...EMAIL_INPUT_PROPS}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("auth.password")}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={isSubmitting ? undefined : signIn}
      />
      <Button label={t("auth.signIn")} isDisabled={isSubmitting} onPress={signIn} />
      <Button
        variant="link"
        size="small"
        label={t("accounts.password.setOrReset")}
        className="-my-1"
        onPress={() => navigation.navigate("PasswordLink", { email: getValues("email") })}
      />
    </AuthLayout>
  );
}
