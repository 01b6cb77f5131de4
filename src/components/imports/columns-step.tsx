import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "@react-navigation/native";
import IconColumns3 from "@tabler/icons-react-native/IconColumns3";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/forms/choice-field";
import { FormTemplate } from "@/components/templates/form-template";
import { CardBody, SectionCard } from "@/components/ui/card";
import { HeaderCard } from "@/components/ui/header-card";
import type { Option } from "@/components/ui/option";
import type { ImportFile } from "@/hooks/imports/use-import-file";
import type { ImportSettings } from "@/hooks/imports/use-import-run";
import { listImportFields, type ImportField, type ImportTable } from "@domain";
import { DefaultsCard } from "./defaults-card";
import { buildSettingsSchema, getSettingsValues } from "./settings-form";

const EXAMPLE_ROW_COUNT = 20;
const MAX_EXAMPLE_LENGTH = 80;

function useColumnOptions({ header, rows }: ImportTable): Option[] {
  const { t } = useTranslation();
  const exampleRows = rows.slice(0, EXAMPLE_ROW_COUNT);
  const columnOptions = header.cells.map((name, index) => {
    const example = exampleRows.map(({ cells }) => cells[index]?.trim()).find(Boolean);
    return {
      value: String(index),
      label: name.trim() || t("imports.unnamedColumn", { number: index + 1 }),
      description: example && t("imports.example", { value: example.slice(0, MAX_EXAMPLE_LENGTH) }),
    };
  });
  return [{ value: "", label: t("imports.notInFile") }, ...columnOptions];
}

interface ColumnsStepProps {
  file: ImportFile;
  settings: ImportSettings;
  onSubmit: (settings: ImportSettings) => Promise<void>;
  onBack: () => void;
}

export function ColumnsStep({
  file: { kind, name, table },
  settings,
  onSubmit,
  onBack,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(buildSettingsSchema(kind)),
    defaultValues: getSettingsValues(kind, settings),
  });
  const { control } = form;
  const columns = useWatch({ control, name: "columns" });
  const columnOptions = useColumnOptions(table);
  usePreventRemove(true, onBack);

  function hasMissingValues(field: ImportField): boolean {
    const column = columns[field];
    return !column || table.rows.some(({ cells }) => !cells[Number(column)]?.trim());
  }

  return (
    <FormTemplate
      title={t(`imports.${kind}.title`)}
      form={form}
      actions={[{ label: t("imports.preview"), onSubmit }]}
      isAutosaved
    >
      <HeaderCard
        title={name}
        subtitle={t("imports.fileSummary", { count: table.rows.length, line: table.header.line })}
      />
      <DefaultsCard kind={kind} control={control} hasMissingValues={hasMissingValues} />
      <SectionCard icon={IconColumns3} title={t("imports.columns")}>
        <CardBody>
          {listImportFields(kind).map((field) => (
            <ChoiceField
              key={field}
              control={control}
              name={`columns.${field}`}
              label={t(`imports.fields.${field}`)}
              hint={columnOptions.find(({ value }) => value === columns[field])?.description}
              presentation="sheet"
              options={columnOptions}
            />
          ))}
        </CardBody>
      </SectionCard>
    </FormTemplate>
  );
}
