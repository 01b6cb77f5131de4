import { StatusBar } from "expo-status-bar";
import { colorScheme, vars } from "nativewind";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import { useStore, type StoreApi } from "zustand";
import { PALETTES } from "@/constants/colors";
import { ThemeContext, type Theme, type ThemePreference } from "@/contexts/theme-context";

export interface ThemeSetting {
  preference: ThemePreference;
}

export function ThemeProvider({
  store,
  children,
}: {
  store: StoreApi<ThemeSetting>;
  children: ReactNode;
}): ReactElement {
  const { preference } = useStore(store);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;

  const theme = useMemo<Theme>(
    () => ({
      scheme,
      colors: PALETTES[scheme],
      preference,
      setPreference: (value) => store.setState({ preference: value }),
    }),
    [scheme, preference, store],
  );
  const colorVariables = useMemo(() => vars(PALETTES[scheme]), [scheme]);

  // Native controls, such as Android's date picker and the refresh spinner, follow the app's appearance.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View style={colorVariables} className="flex-1">
        <View className="flex-1 bg-page">{children}</View>
      </View>
    </ThemeContext>
  );
}
