import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { mapValues } from "es-toolkit";
import { createURL } from "expo-linking";
import { useMemo, useState, type ComponentType, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ConfirmationDialog } from "@/components/ui/confirmation-dialog";
import { OverlayHost } from "@/components/ui/overlay";
import { useTheme } from "@/contexts/theme-context";
import { claimLaunchLink } from "./launch-link";
import type { RouteDefinition, RouteName, StackParams } from "./types";

const Stack = createNativeStackNavigator();

export interface StackRoute extends RouteDefinition<never> {
  /** The paths of a nested navigator's screens. */
  screens?: Record<string, string>;
}

interface StackNavigatorProps {
  routes: Record<string, StackRoute>;
  /** The first screen, which also lies under any deep link. */
  initialRouteName: RouteName;
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page, card: colors.card } };
  }, [scheme, colors]);
}

export function StackNavigator({ routes, initialRouteName }: StackNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const [followsLaunchLink] = useState(() => claimLaunchLink(initialRouteName));
  const initialState = followsLaunchLink ? undefined : { routes: [{ name: initialRouteName }] };
  const screens = mapValues(routes, (route) => (route.screens ? { screens: route.screens } : route.path));
  const linking: LinkingOptions<StackParams> = {
    prefixes: [createURL("")],
    config: { initialRouteName, screens },
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator
          initialRouteName={initialRouteName}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
        >
          {Object.entries(routes).map(([name, { component }]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
        <ConfirmationDialog />
      </OverlayHost>
    </NavigationContainer>
  );
}
