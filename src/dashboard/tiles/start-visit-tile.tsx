export function StartVisitTile(): null {
  return null;
}
