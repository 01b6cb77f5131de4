import { disableNetwork, enableNetwork } from "firebase/firestore";
import { createAuthApi, type AuthApi } from "./auth";
import { createCallFunction, type CallFunction } from "./callables";
import type { FirebaseConnection } from "./connection";
import { createReadApi, type ReadApi } from "./reads";
import { createWriteApi, type WriteApi } from "./writes";

/** Everything that the app asks of Firebase. */
export interface Backend extends ReadApi, WriteApi {
  auth: AuthApi;
  callFunction: CallFunction;
  /** Reopens Firestore's streams. They notice neither a restored network nor new claims by themselves. */
  reconnect: () => Promise<void>;
}

export function createBackend(connection: FirebaseConnection): Backend {
  const callFunction = createCallFunction(connection);
  return {
    ...createReadApi(connection.firestore),
    ...createWriteApi(connection, callFunction),
    auth: createAuthApi(connection),
    callFunction,
    async reconnect() {
      await disableNetwork(connection.firestore);
      await enableNetwork(connection.firestore);
    },
  };
}
