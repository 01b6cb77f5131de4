import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

export function generateId(): string {
  return randomUUID();
}

/** Returns an id that lasts until the app is uninstalled. */
export function getInstallationId(): string {
  const file = new File(Paths.document, "installation-id");
  if (!file.exists) file.write(generateId());
  return file.textSync();
}
