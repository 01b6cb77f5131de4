import { Root } from "@/root";
import type { Services } from "@/services/types";
import { noop } from "es-toolkit";
import { browserSessionPersistence } from "firebase/auth";
import type { ReactElement } from "react";
import { connectClient, type ClientPorts } from "../test/emulator/client";
import { crashReporter } from "./stand-ins/crash-reporter";
import { DatePicker } from "./stand-ins/date-picker";
import { fileService } from "./stand-ins/files";
import { locationService } from "./stand-ins/location";
import { networkMonitor } from "./stand-ins/network";
import { installRequestBlocker } from "./stand-ins/request-blocker";
import { createStorage } from "./stand-ins/storage";

/** The app with browser stand-ins. The session and the storage belong to the tab, so each tab is one phone. */
export function createPhone(ports: ClientPorts): ReactElement {
  installRequestBlocker(ports);
  const services: Services = {
    storage: createStorage(),
    network: networkMonitor,
    location: locationService,
    files: fileService,
    crashReporter,
    DatePicker,
    playHaptic: noop,
    generateId: () => crypto.randomUUID(),
  };
  return <Root services={services} firebase={connectClient(ports, browserSessionPersistence)} />;
}
