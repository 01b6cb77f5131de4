import { previewImport, readImport, runImport, type ImportDefaults, type ImportKind } from "@domain";
import type { TestServer, TestUser } from "./test-server";

/** Previews the CSV `text` as `admin`. `run` then writes what that preview found. */
export async function previewFile(
  server: TestServer,
  admin: TestUser,
  { kind, text, defaults = {} }: { kind: ImportKind; text: string; defaults?: ImportDefaults },
) {
  const job = { kind, defaults, rows: readImport(kind, text).rows };
  const callFunction = (name, input) => server.callFunction(admin, name, input);
  const preview = await previewImport(job, { callFunction });
  return { preview, run: (options = {}) => runImport(job, preview, { callFunction, ...options }) };
}

/** Previews and runs an import, and returns the preview. */
export async function importFile(...parameters: Parameters<typeof previewFile>) {
  const { preview, run } = await previewFile(...parameters);
  await run();
  return preview;
}
