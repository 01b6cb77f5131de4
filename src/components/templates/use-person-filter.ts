import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePersonOptions } from "@/hooks/use-people";
import type { ListFilter } from "./list-filters";

/** A supervisor's filter by one person, whose id is `values[0]`. */
export function usePersonFilter(initialPersonId?: string): ListFilter {
  const { t } = useTranslation();
  const [values, setValues] = useState(initialPersonId ? [initialPersonId] : []);
  return { label: t("roles.rep"), options: usePersonOptions(), values, onChange: setValues };
}
