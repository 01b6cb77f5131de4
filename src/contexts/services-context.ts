import { createContext } from "react";
import type { Services } from "@/services/types";
import { useRequiredContext } from "./required-context";

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = "ServicesContext";

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
