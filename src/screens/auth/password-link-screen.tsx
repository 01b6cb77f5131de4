import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AuthLayout } from "@/components/auth/auth-layout";
import { EMAIL_INPUT_PROPS, TextField } from "@/components/forms/text-field";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";
import { AuthError } from "@/lib/errors";
import type { RouteProps } from "@/navigation/types";
import { emailSchema } from "@domain";

const formSchema = z.object({ email: emailSchema });

/** The screen answers the same for every address, so that it does not reveal who works here. */
function ignoreUnknownAccount(error: unknown): void {
  if (!(error instanceof AuthError && error.failure === "wrong_credentials")) throw error;
}

export function PasswordLinkScreen({ route, navigation }: RouteProps<"PasswordLink">): ReactElement {
  const { t } = useTranslation();
  const { auth } = useSession().backend;
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params?.email ?? "" },
  });

  const [sendLink] = useAction(
    handleSubmit(async ({ email }) => {
      await auth.sendPasswordLink(email).catch(ignoreUnknownAccount);
      setRecipient(email);
    }),
  );

  return (
    <AuthLayout subtitle={t("accounts.password.linkSubtitle")}>
      {recipient !== null && (
        <Notice
          tone="success"
          title={t("accounts.password.linkSent")}
          message={t("accounts.password.linkSentHint", { email: recipient })}
        />
      )}
      <TextField
        control={control}
        name="email"
        label={t("auth.email")}
        placeholder={t("auth.emailPlaceholder")}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={sendLink}
        {...EMAIL_INPUT_PROPS}
      />
      <Button label={t("accounts.password.sendLink")} onPress={sendLink} />
      <Button
        variant="outline"
        label={t("accounts.password.haveLink")}
        onPress={() => navigation.navigate("SetPassword")}
      />
      <Button
        variant="link"
        size="small"
        label={t("accounts.password.backToSignIn")}
        onPress={() => navigation.popToTop()}
      />
    </AuthLayout>
  );
}
