import { createContext } from "react";
import { useRequiredContext } from "./required-context";
import type { Session } from "@/session/session";

export const SessionContext = createContext<Session | null>(null);
SessionContext.displayName = "SessionContext";

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
