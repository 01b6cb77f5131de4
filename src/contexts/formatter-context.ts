import { createContext } from "react";
import { useRequiredContext } from "./required-context";
import type { Formatter } from "@/lib/format";

export const FormatterContext = createContext<Formatter | null>(null);
FormatterContext.displayName = "FormatterContext";

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}
