import { withTimeout } from "es-toolkit";
import type { LocationService } from "@/services/types";
import { SECOND_MS, type Position } from "@domain";

const FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves to null when permission is denied, location is off or there is no fix in time. */
export async function readPosition(location: LocationService): Promise<Position | null> {
  try {
    return (await location.requestPermission())
      ? await withTimeout(location.getPosition, FIX_TIMEOUT_MS)
      : null;
  } catch {
    return null;
  }
}
