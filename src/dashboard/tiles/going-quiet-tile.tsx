export function GoingQuietTile(): null {
  return null;
}
