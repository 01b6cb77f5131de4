import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";

export interface FirebaseSettings extends Required<Pick<FirebaseOptions, "apiKey" | "projectId">> {
  functionsRegion: string;
}

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function connectFirebase(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const app = initializeApp({ apiKey: settings.apiKey, projectId: settings.projectId }, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, settings.functionsRegion),
  };
}
