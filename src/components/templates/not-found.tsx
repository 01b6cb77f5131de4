import IconSearchOff from "@tabler/icons-react-native/IconSearchOff";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";

export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={IconSearchOff} title={t("errors.notFound")} description={t("errors.notFoundHint")} />
  );
}
