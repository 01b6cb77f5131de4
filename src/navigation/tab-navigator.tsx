import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useActor } from "@/contexts/account-context";
import { TabBar } from "./tab-bar";
import { TABS } from "./tabs";

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const { role } = useActor();
  const visibleTabs = Object.entries(TABS).filter(([, { roles }]) => roles?.includes(role) ?? true);
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {visibleTabs.map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
