export function PlannedVisitsTile(): null {
  return null;
}
