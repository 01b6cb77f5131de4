import type { ReactElement } from "react";
import type { DevSettings } from "../settings";
import { InternalSystemSection } from "./internal-system-section";
import { LocationSection } from "./location-section";
import { LoginsSection } from "./logins-section";
import { NetworkSection } from "./network-section";
import { PasswordLinksSection } from "./password-links-section";
import { PhoneFrame } from "./phone-frame";

export function Desktop({ settings }: { settings: DevSettings }): ReactElement {
  return (
    <main className="dev-controls dev-desktop">
      <PhoneFrame />
      <aside aria-label="Development panel">
        <header className="dev-row">
          <h1>Roundbook development</h1>
          <a href="/" target="_blank" rel="noopener">
            Open another phone
          </a>
        </header>
        <NetworkSection />
        <LocationSection />
        {settings.hasInternalSystem && <InternalSystemSection ports={settings.ports} />}
        <PasswordLinksSection ports={settings.ports} />
        <LoginsSection logins={settings.logins} />
      </aside>
    </main>
  );
}
