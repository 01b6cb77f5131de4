import { createContext } from "react";
import type { Formatter } from "@/lib/format";
import { useRequiredContext } from "./required-context";

export const FormatterContext = createContext<Formatter | null>(null);
FormatterContext.displayName = "FormatterContext";

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}
