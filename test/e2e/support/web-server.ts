import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { SETTINGS_FILE_NAME, type DevSettings } from "../../../dev/settings";
import { getLoopbackUrl, LOOPBACK_HOST } from "../../emulator/suite";
import { WEB_BUILD_DIRECTORY } from "./web-build";

interface WebServer {
  url: string;
  close: () => Promise<void>;
}

/** Serves the web build on a free loopback port. `settings` names the emulator suite that it connects to. */
export async function serveWebBuild(settings: DevSettings): Promise<WebServer> {
  const serveFile = sirv(WEB_BUILD_DIRECTORY, { single: true });
  const server = createServer((request, response) => {
    if (request.url === `/${SETTINGS_FILE_NAME}`) response.end(JSON.stringify(settings));
    else serveFile(request, response);
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  async function close(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, "close");
  }
  return { url: getLoopbackUrl((server.address() as AddressInfo).port), close };
}
