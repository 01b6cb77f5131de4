import { createContext } from "react";
import type { Workspace } from "@/session/workspace";
import { useRequiredContext } from "./required-context";

export const WorkspaceContext = createContext<Workspace | null>(null);
WorkspaceContext.displayName = "WorkspaceContext";

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext);
}
