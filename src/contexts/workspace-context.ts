import { createContext } from "react";
import { useRequiredContext } from "./required-context";
import type { Workspace } from "@/session/workspace";

export const WorkspaceContext = createContext<Workspace | null>(null);
WorkspaceContext.displayName = "WorkspaceContext";

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext);
}
