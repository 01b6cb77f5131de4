import type { Instant } from "../calendar";

/** The fields shared by every record that can be edited offline. */
export interface EditableRecord {
  id: string;
  team_id: string | null;
  /** Null for imported records. */
  created_by: string | null;
  created_at: Instant;
  /** When a person last edited the record. It decides conflicts, so server jobs leave it unchanged. */
  updated_at: Instant;
  /** The id of the change that set `updated_at`. */
  revision: string;
  /** Previous owners, whose queued changes are accepted for a grace period after `handed_over_at`. */
  former_owner_ids: string[];
  handed_over_at: Instant | null;
}
