import { unionBy } from "es-toolkit";
import { usePersonName, usePersonOptions } from "../use-people";

/** The assignable people and `currentAssigneeId`, who may have been deactivated. */
export function useAssigneeOptions(currentAssigneeId: string): ReturnType<typeof usePersonOptions> {
  const getPersonName = usePersonName();
  const currentOption = { value: currentAssigneeId, label: getPersonName(currentAssigneeId) };
  return unionBy(usePersonOptions(), [currentOption], ({ value }) => value);
}
