import { uniq } from "es-toolkit";
import { z } from "zod";

const hostLabelSchema = z
  .string()
  .trim()
  .regex(/^[a-z][a-z0-9-]+$/);

const sha256Base64Schema = z.string().regex(/^[A-Za-z0-9+/]{43}=$/);

/** The settings that app.config.ts embeds in `extra`, each under the name of its variable or file. */
const settingsSchema = z
  .object({
    FIREBASE_API_KEY: z.string().trim().min(1),
    FIREBASE_PROJECT_ID: hostLabelSchema,
    FIREBASE_FUNCTIONS_REGION: hostLabelSchema,
    SENTRY_DSN: z.url({ protocol: /^https$/ }).optional(),
    // iOS refuses a pin set that has no backup key.
    "pinned-keys.json": z.array(sha256Base64Schema).refine((hashes) => uniq(hashes).length >= 2),
  })
  .transform((values) => ({
    firebase: {
      apiKey: values.FIREBASE_API_KEY,
      projectId: values.FIREBASE_PROJECT_ID,
      functionsRegion: values.FIREBASE_FUNCTIONS_REGION,
    },
    sentryDsn: values.SENTRY_DSN,
    publicKeyHashes: values["pinned-keys.json"],
  }));

export type Settings = z.output<typeof settingsSchema>;

type SettingsResult = { isValid: true; settings: Settings } | { isValid: false; invalidNames: string[] };

/** Validates the settings, both when a release is built and when the app starts. */
export function parseSettings(extra: Record<string, unknown> = {}): SettingsResult {
  const { success, data, error } = settingsSchema.safeParse(extra);
  if (success) return { isValid: true, settings: data };
  return { isValid: false, invalidNames: uniq(error.issues.map(({ path }) => String(path[0]))) };
}
