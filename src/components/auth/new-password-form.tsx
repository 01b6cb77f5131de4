import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { PasswordField } from "@/components/forms/password-field";
import { Button } from "@/components/ui/button";
import { DetailField } from "@/components/ui/detail-field";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";
import { AuthError } from "@/lib/errors";
import { showToast } from "@/lib/toast";
import { LIMITS, newPasswordSchema } from "@domain";

const formSchema = z.object({ password: newPasswordSchema });

/** `code` is the verified code of a password link, and `email` the address that it belongs to. */
export function NewPasswordForm({ code, email }: { code: string; email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useSession().backend;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: "" },
  });

  const [setPassword] = useAction(
    handleSubmit(async ({ password }) => {
      try {
        await auth.setPassword(code, password);
      } catch (error) {
        if (error instanceof AuthError)
          return setError("password", { message: `auth.failures.${error.failure}` });
        throw error;
      }
      navigation.reset({ routes: [{ name: "SignIn", params: { email } }] });
      showToast(t("accounts.password.done"));
    }),
  );

  return (
    <>
      <DetailField label={t("common.account")} value={email} />
      <PasswordField
        control={control}
        name="password"
        label={t("accounts.password.new")}
        hint={t("accounts.password.newHint", { minLength: LIMITS.minPasswordLength })}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={setPassword}
      />
      <Button label={t("accounts.password.set")} onPress={setPassword} />
    </>
  );
}
