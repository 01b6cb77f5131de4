import { noop, uniqBy } from "es-toolkit";
import { useEffect, useState, type ReactElement } from "react";
import { fetchPasswordLinks, type PasswordLink } from "../../test/emulator/password-links";
import type { DevSettings } from "../settings";
import { Section } from "./section";

const POLL_INTERVAL_MS = 2_000;

export function PasswordLinksSection({ ports }: Pick<DevSettings, "ports">): ReactElement {
  const [links, setLinks] = useState<PasswordLink[]>([]);

  useEffect(() => {
    // A poll fails while the emulators are stopped; the list then keeps its last links.
    const refreshLinks = () => fetchPasswordLinks(ports).then(setLinks, noop);
    void refreshLinks();
    const timer = setInterval(refreshLinks, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [ports]);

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
