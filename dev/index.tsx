import "@expo/metro-runtime";
import "./styles.css";
import { registerRootComponent } from "expo";
import { createPhone } from "./create-phone";
import { Desktop } from "./panel/desktop";
import { fetchSettings } from "./settings";

const DESKTOP_MIN_WIDTH = 820;

async function startPage(): Promise<void> {
  const settings = await fetchSettings();
  // The desktop's frame loads this page again, at the width of a phone.
  const page =
    window.innerWidth >= DESKTOP_MIN_WIDTH ? <Desktop settings={settings} /> : createPhone(settings.ports);
  registerRootComponent(() => page);
}

void startPage();
