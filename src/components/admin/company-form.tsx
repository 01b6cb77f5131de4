import { zodResolver } from "@hookform/resolvers/zod";
import IconBuilding from "@tabler/icons-react-native/IconBuilding";
import IconLock from "@tabler/icons-react-native/IconLock";
import { omit } from "es-toolkit";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/forms/choice-field";
import { TextField } from "@/components/forms/text-field";
import { FormTemplate } from "@/components/templates/form-template";
import { CardBody, SectionCard } from "@/components/ui/card";
import { DetailField } from "@/components/ui/detail-field";
import { Text } from "@/components/ui/text";
import { useCompany } from "@/contexts/account-context";
import { useWorkspace } from "@/contexts/workspace-context";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { showToast } from "@/lib/toast";
import { companyFieldsSchema, type CompanyFields, type CompanyOptions } from "@domain";

const LOCKABLE_FIELDS = ["currency", "time_zone"] as const;

export function CompanyForm({ options }: { options: CompanyOptions }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const company = useCompany();
  const { callFunction } = useWorkspace();
  const form = useForm({ resolver: zodResolver(companyFieldsSchema), defaultValues: omit(company, ["id"]) });

  async function saveCompany(fields: CompanyFields): Promise<void> {
    await callFunction("updateCompany", fields);
    closeScreen();
    showToast(t("common.saved"));
  }

  function renderLockableField(name: (typeof LOCKABLE_FIELDS)[number]): ReactElement {
    const label = t(`admin.company.${name}`);
    if (!options.is_locked) {
      return (
        <ChoiceField
          key={name}
          control={form.control}
          name={name}
          label={label}
          presentation="sheet"
          options={options[name]}
        />
      );
    }
    const currentOption = options[name].find(({ value }) => value === company[name]);
    return <DetailField key={name} icon={IconLock} label={label} value={currentOption?.label} />;
  }

  return (
    <FormTemplate
      title={t("admin.entries.Company.title")}
      form={form}
      actions={[{ label: t("common.save"), onSubmit: saveCompany }]}
    >
      <SectionCard icon={IconBuilding} title={t("admin.sections.company")}>
        <CardBody>
          <TextField control={form.control} name="name" label={t("common.name")} autoCapitalize="words" />
          {LOCKABLE_FIELDS.map(renderLockableField)}
          <Text variant="small" color="neutral">
            {t(options.is_locked ? "admin.company.locked" : "admin.company.unlocked")}
          </Text>
        </CardBody>
      </SectionCard>
    </FormTemplate>
  );
}
