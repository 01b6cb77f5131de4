import type { ReactElement } from "react";
import type { Login } from "../settings";
import { Section } from "./section";

function CopyButton({ text }: { text: string }): ReactElement {
  return (
    <button type="button" title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      {text}
    </button>
  );
}

export function LoginsSection({ logins }: { logins: Login[] }): ReactElement {
  return (
    <Section title="Logins">
      <small>Click an e-mail or a password to copy it.</small>
      <table>
        <tbody>
          {logins.map((login) => (
            <tr key={login.email}>
              <td>
                {login.name}
                <small>{login.description}</small>
              </td>
              <td>
                <CopyButton text={login.email} />
              </td>
              <td>
                <CopyButton text={login.password} />
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </Section>
  );
}
