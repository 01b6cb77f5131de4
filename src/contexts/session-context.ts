import { createContext } from "react";
import type { Session } from "@/session/session";
import { useRequiredContext } from "./required-context";

export const SessionContext = createContext<Session | null>(null);
SessionContext.displayName = "SessionContext";

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
