import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "@/contexts/services-context";
import { useWorkspace } from "@/contexts/workspace-context";
import type { NetworkStatus } from "@/services/types";

export function useNetworkStatus(): NetworkStatus {
  return useStore(useWorkspace().network, ({ status }) => status ?? "online");
}

/** For the signed-out screens, which have no workspace. */
export function useIsConnectionInsecure(): boolean {
  const { network } = useServices();
  const [status, setStatus] = useState<NetworkStatus>();
  useEffect(() => network.subscribe(setStatus), [network]);
  return status === "insecure";
}
