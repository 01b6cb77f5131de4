import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createFunctions } from "../functions/src/create-functions";

// With K_SERVICE set, Google's auth library assumes Cloud Run and queries the cloud metadata address.
delete process.env.K_SERVICE;

const app = initializeApp();

module.exports = createFunctions({
  database: getFirestore(app),
  auth: getAuth(app),
  sendPasswordLink: () => Promise.resolve(),
  getIntegrationSettings: () => ({ url: "", outboundSecret: "", inboundSecret: "" }),
});
