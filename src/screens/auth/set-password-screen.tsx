import { zodResolver } from "@hookform/resolvers/zod";
import { attemptAsync } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AuthLayout } from "@/components/auth/auth-layout";
import { NewPasswordForm } from "@/components/auth/new-password-form";
import { TextField } from "@/components/forms/text-field";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Spinner } from "@/components/ui/spinner";
import { useSession } from "@/contexts/session-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { getErrorMessage } from "@/lib/error-message";
import { AuthError } from "@/lib/errors";
import type { RouteProps } from "@/navigation/types";
import { passwordLinkSchema } from "@domain";

const linkFormSchema = z.object({ link: passwordLinkSchema });

function PastedLinkForm({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { link: "" },
  });
  return (
    <>
      <TextField
        control={control}
        name="link"
        label={t("accounts.password.link")}
        hint={t("accounts.password.linkHint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <Button
        label={t("accounts.password.continue")}
        onPress={handleSubmit(({ link: code }) => onCode(code))}
      />
    </>
  );
}

interface CodeGuardProps {
  code: string;
  onRetry: () => void;
  onRequestLink: () => void;
}

/** Shows the password form once Firebase has verified `code`, or why the link cannot be used. */
function CodeGuard({ code, onRetry, onRequestLink }: CodeGuardProps): ReactElement {
  const { t } = useTranslation();
  const { auth } = useSession().backend;
  const verification = useAsyncValue(() => attemptAsync(() => auth.verifyPasswordCode(code)));
  if (!verification) return <Spinner />;

  const [error, email] = verification;
  if (email !== null) return <NewPasswordForm code={code} email={email} />;
  return (
    <>
      <Notice tone="danger" title={getErrorMessage(error)} />
      {error instanceof AuthError ? (
        <Button label={t("accounts.password.newLink")} onPress={onRequestLink} />
      ) : (
        <Button label={t("common.tryAgain")} onPress={onRetry} />
      )}
    </>
  );
}

export function SetPasswordScreen({ route, navigation }: RouteProps<"SetPassword">): ReactElement {
  const { t } = useTranslation();
  const [retryCount, setRetryCount] = useState(0);
  const code = route.params?.oobCode;
  return (
    <AuthLayout subtitle={t("accounts.password.setSubtitle")}>
      {code ? (
        <CodeGuard
          key={`${code}:${retryCount}`}
          code={code}
          onRetry={() => setRetryCount(retryCount + 1)}
          onRequestLink={() => navigation.popTo("PasswordLink")}
        />
      ) : (
        <PastedLinkForm onCode={(oobCode) => navigation.setParams({ oobCode })} />
      )}
      <Button
        variant="link"
        size="small"
        label={t("accounts.password.backToSignIn")}
        onPress={() => navigation.popToTop()}
      />
    </AuthLayout>
  );
}
