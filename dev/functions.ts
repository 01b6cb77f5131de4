import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { requestPasswordEmail } from "../functions/src/accounts/password-email";
import { createFunctions } from "../functions/src/create-functions";
import type { ServerDependencies } from "../functions/src/lib/context";
import { API_KEY } from "../test/emulator/suite";
import { getDevIntegrationSettings } from "./internal-system/settings";
import { createJobRunner } from "./job-runner";

// With K_SERVICE set, Google's auth library assumes Cloud Run and queries the cloud metadata address.
delete process.env.K_SERVICE;

const app = initializeApp();
const identityToolkit = {
  baseUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`,
  apiKey: API_KEY,
};

const dependencies: ServerDependencies = {
  database: getFirestore(app),
  auth: getAuth(app),
  sendPasswordLink: (email) => requestPasswordEmail(identityToolkit, email),
  getIntegrationSettings: () => getDevIntegrationSettings(Number(process.env.INTERNAL_SYSTEM_PORT)),
};

module.exports = { ...createFunctions(dependencies), ...createJobRunner(dependencies) };
