import { SECOND_MS } from "@domain";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

interface IdentityToolkitSettings {
  baseUrl: string;
  apiKey: string;
}

/** Makes Firebase mail a password link to `email`. The Admin SDK can generate such a link, but not send it. */
export async function requestPasswordEmail(
  { baseUrl, apiKey }: IdentityToolkitSettings,
  email: string,
): Promise<void> {
  const response = await fetch(`${baseUrl}/v1/accounts:sendOobCode?key=${apiKey}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ requestType: "PASSWORD_RESET", email }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`accounts:sendOobCode returned ${response.status}: ${body}`);
}
