import { createContext } from "react";
import type { ColorScheme, Palette } from "@/constants/colors";
import { useRequiredContext } from "./required-context";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

export const ThemeContext = createContext<Theme | null>(null);
ThemeContext.displayName = "ThemeContext";

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
