import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotFound } from "@/components/templates/not-found";
import { Screen } from "@/components/templates/screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <NotFound />
    </Screen>
  );
}
