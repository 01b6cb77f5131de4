import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { createURL } from "expo-linking";
import { mapValues } from "es-toolkit";
import { useMemo, useState, type ComponentType, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ErrorBoundary } from "@/components/shell/error-boundary";
import { ConfirmationDialog } from "@/components/ui/confirmation-dialog";
import { OverlayHost } from "@/components/ui/overlay";
import { useServices } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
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
  const { crashReporter } = useServices();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const [hasCrashed, setHasCrashed] = useState(false);
  const screens = mapValues(routes, (route) => (route.screens ? { screens: route.screens } : route.path));
  const linking: LinkingOptions<StackParams> = {
    prefixes: [createURL("")],
    config: {
      initialRouteName,
      screens,
    },
  };
  // After a crash, the launch link could lead straight back to the failing screen.
  const initialState = hasCrashed ? { routes: [{ name: initialRouteName }] } : undefined;

  return (
    <ErrorBoundary crashReporter={crashReporter} onReset={() => setHasCrashed(true)}>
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
    </ErrorBoundary>
  );
}
