import { createContext } from "react";
import type { Company, Profile } from "@domain";
import { useRequiredContext } from "./required-context";

export const AccountContext = createContext<{ profile: Profile; company: Company } | null>(null);
AccountContext.displayName = "AccountContext";

/** The signed-in user's profile. */
export function useActor(): Profile {
  return useRequiredContext(AccountContext).profile;
}

export function useCompany(): Company {
  return useRequiredContext(AccountContext).company;
}
