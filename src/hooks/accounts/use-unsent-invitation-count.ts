import { useAssignablePeople } from "@/hooks/use-people";

export function useUnsentInvitationCount(): number {
  return useAssignablePeople().filter(({ invitation }) => invitation === "unsent").length;
}
