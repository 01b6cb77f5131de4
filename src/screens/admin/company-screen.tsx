import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CompanyForm } from "@/components/admin/company-form";
import { RecordGuard } from "@/components/templates/record-guard";
import { useWorkspace } from "@/contexts/workspace-context";
import { useFetchedData } from "@/hooks/data/use-fetched-data";
import type { Locale } from "@domain";

export function CompanyScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { backend } = useWorkspace();
  const locale = i18n.language as Locale;
  const query = useFetchedData(["companyOptions", locale], () =>
    backend.callFunction("getCompanyOptions", { locale }),
  );
  return (
    <RecordGuard title={t("admin.entries.Company.title")} query={query}>
      {(options) => <CompanyForm options={options} />}
    </RecordGuard>
  );
}
