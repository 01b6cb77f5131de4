import { uniqBy } from "es-toolkit";
import { useEffect, useState, type ReactElement } from "react";
import { fetchPasswordLinks, type PasswordLink } from "../../test/emulator/password-links";
import type { DevSettings } from "../settings";
import { startPolling } from "./polling";
import { Section } from "./section";

export function PasswordLinksSection({ ports }: Pick<DevSettings, "ports">): ReactElement {
  const [links, setLinks] = useState<PasswordLink[]>([]);

  useEffect(() => startPolling(() => fetchPasswordLinks(ports), setLinks), [ports]);

  return (
    <Section title="Password links">
      <small>The invitations and resets that Firebase would have mailed. Each opens on another phone.</small>
      {uniqBy(links, ({ email }) => email).map(({ email, oobCode }) => (
        <a key={oobCode} href={`/set-password?oobCode=${oobCode}`} target="_blank" rel="noopener">
          {email}
        </a>
      ))}
      {links.length === 0 && <span>None yet.</span>}
    </Section>
  );
}
