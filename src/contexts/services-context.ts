import { createContext } from "react";
import { useRequiredContext } from "./required-context";
import type { Services } from "@/services/types";

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = "ServicesContext";

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
