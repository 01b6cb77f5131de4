import { getLoopbackUrl, PROJECT_ID, type EmulatorPorts } from "./suite";

export interface PasswordLink {
  email: string;
  oobCode: string;
  oobLink: string;
}

/** The unused links that Firebase would have mailed, newest first. Works in Node and in a browser. */
export async function fetchPasswordLinks(ports: Pick<EmulatorPorts, "auth">): Promise<PasswordLink[]> {
  const url = `${getLoopbackUrl(ports.auth)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  const { oobCodes } = (await response.json()) as { oobCodes: PasswordLink[] };
  return oobCodes.reverse();
}
