export function DeletionRequestCard(): null {
  return null;
}
