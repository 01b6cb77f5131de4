export function TodayTasksTile(): null {
  return null;
}
