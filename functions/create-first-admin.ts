import { parseArgs } from "node:util";
import { mapValues } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";
import { companyFieldsSchema, emailSchema, nameSchema } from "@domain";
import { createFirstAdmin } from "./src/accounts/first-admin";

const USAGE = `Usage: npm run create-first-admin -- --project PROJECT_ID --name "Full Name" --email ADDRESS \\
  --company "Company Name" --currency EUR --time-zone Europe/Madrid`;

const optionsSchema = z.object({
  project: nameSchema,
  name: nameSchema,
  email: emailSchema,
  company: companyFieldsSchema.shape.name,
  currency: companyFieldsSchema.shape.currency.pipe(z.enum(Intl.supportedValuesOf("currency"))),
  "time-zone": companyFieldsSchema.shape.time_zone,
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    options: mapValues(optionsSchema.shape, () => ({ type: "string" as const })),
  });
  const result = optionsSchema.safeParse(values);
  if (result.success) return result.data;

  const optionNames = result.error.issues.map(({ path }) => `--${path.join()}`);
  throw new Error(`Missing or invalid: ${optionNames.join(", ")}\n${USAGE}`);
}

async function runCommand(): Promise<void> {
  const options = parseOptions();
  const app = initializeApp({ projectId: options.project });
  const passwordLink = await createFirstAdmin(
    { database: getFirestore(app), auth: getAuth(app) },
    { name: options.company, currency: options.currency, time_zone: options["time-zone"] },
    { full_name: options.name, email: options.email },
  );
  console.log(`Created admin ${options.email}. Set the password within an hour at:\n${passwordLink}`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
