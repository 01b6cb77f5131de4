export function OpenVisitStrip(): null {
  return null;
}
