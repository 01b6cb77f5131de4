import { httpsCallable } from "firebase/functions";
import {
  DISPATCH_FUNCTION_NAME,
  RefusalError,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from "@domain";
import type { FirebaseConnection } from "./connection";
import { awaitRequest, REQUEST_TIMEOUT_MS } from "./request";

/** Rejects with `RefusalError` or `ConnectionError`. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  timeoutMs?: number,
) => Promise<CallableOutput<Name>>;

export function createCallFunction({ auth, functions }: FirebaseConnection): CallFunction {
  return async <Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ) => {
    const callable = httpsCallable<unknown, CallableOutput<Name>>(functions, DISPATCH_FUNCTION_NAME, {
      timeout: timeoutMs,
    });
    const sendRequest = async () => (await awaitRequest(callable({ name, input }), timeoutMs)).data;

    try {
      return await sendRequest();
    } catch (error) {
      const isTokenStale = error instanceof RefusalError && error.reason === "stale_token";
      if (!isTokenStale || !auth.currentUser) throw error;
      await awaitRequest(auth.currentUser.getIdToken(true));
      return sendRequest();
    }
  };
}
