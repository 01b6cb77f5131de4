import type { Instant } from "../calendar";

export const ROLES = ["rep", "manager", "admin"] as const;
export type Role = (typeof ROLES)[number];

export const LOCALES = ["en", "es"] as const;
export type Locale = (typeof LOCALES)[number];

export interface Profile {
  /** The Firebase Auth user id. */
  id: string;
  full_name: string;
  email: string;
  role: Role;
  /** Null only for admins. */
  team_id: string | null;
  active: boolean;
  /** Null follows the phone's language. */
  locale: Locale | null;
  /** Becomes "accepted" at the first sign-in. */
  invitation: "unsent" | "sent" | "accepted";
  /** True after a completed deletion request, which empties `full_name` and `email`. */
  anonymized: boolean;
  created_at: Instant;
}

export interface DeletionRequest {
  /** Equal to `user_id`, so that a user has at most one open request. */
  id: string;
  user_id: string;
  status: "open" | "done" | "refused";
  requested_at: Instant;
  resolved_at: Instant | null;
  note: string;
}
