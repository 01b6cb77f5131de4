import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString } from "firebase-functions/params";
import { requestPasswordEmail } from "./accounts/password-email";
import { createFunctions } from "./create-functions";
import { parseIntegrationSettings } from "./integration/settings";

const IDENTITY_TOOLKIT_URL = "https://identitytoolkit.googleapis.com";

const region = defineString("FUNCTIONS_REGION", {
  description: "The region of the functions. The app must be built with the same one.",
  default: "us-central1",
});
const webApiKey = defineString("WEB_API_KEY", {
  description: "The project's Web API key, with which Firebase is asked to send invitations.",
  input: { text: { nonEmpty: true } },
});
const internalSystemUrl = defineString("INTERNAL_SYSTEM_URL", {
  description: "The HTTPS address that receives approved orders. While it is empty, they wait.",
  default: "",
  input: {
    text: { validationRegex: /^(https:\/\/\S+)?$/, validationErrorMessage: "Expected an https:// URL" },
  },
});
const outboundSecret = defineSecret("INTERNAL_SYSTEM_OUTBOUND_SECRET");
const inboundSecret = defineSecret("INTERNAL_SYSTEM_INBOUND_SECRET");

setGlobalOptions({ region, secrets: [outboundSecret, inboundSecret] });

const app = initializeApp();

// Parameters have no value while the CLI loads this module to deploy it, so they are read on use.
module.exports = createFunctions({
  database: getFirestore(app),
  auth: getAuth(app),
  sendPasswordLink: (email) =>
    requestPasswordEmail({ baseUrl: IDENTITY_TOOLKIT_URL, apiKey: webApiKey.value() }, email),
  getIntegrationSettings: () =>
    parseIntegrationSettings({
      url: internalSystemUrl.value(),
      outboundSecret: outboundSecret.value(),
      inboundSecret: inboundSecret.value(),
    }),
});
