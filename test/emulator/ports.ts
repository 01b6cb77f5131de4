import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { zipObject } from "es-toolkit";
import { LOOPBACK_HOST } from "./suite";

/** Finds a different free loopback port for each of `names`. */
export async function findFreePorts<Name extends string>(
  names: readonly Name[],
): Promise<Record<Name, number>> {
  const servers = names.map(() => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return zipObject(names, ports);
}

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), "listening");
  } catch {
    return false;
  }
  await once(server.close(), "close");
  return true;
}
