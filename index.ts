import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { PhoneApp } from "@/startup/phone-app";
import { startApp } from "@/startup/start-app";

void preventAutoHideAsync();

// Start-up runs once per process, while Android mounts the root component again for each new activity.
const startup = startApp();

registerRootComponent(() => createElement(PhoneApp, { startup }));
