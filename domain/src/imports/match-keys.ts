import { compact } from "es-toolkit";
import { getPhoneKey } from "../phone";
import { foldText } from "../search";
import type { ImportKind } from "./rows";

/** A row or a stored record. */
export type Matchable = Partial<Record<"sku" | "code" | "phone" | "name" | "email", string | null>>;

/** The keys by which rows and records match, strongest first. */
export function getMatchKeys(kind: ImportKind, { sku, code, phone, name, email }: Matchable): string[] {
  switch (kind) {
    case "products":
      return compact([sku && `sku:${foldText(sku)}`]);
    case "customers":
      return compact([
        code && `code:${foldText(code)}`,
        phone && name && `phone:${getPhoneKey(phone)} ${foldText(name).replace(/\s+/g, " ")}`,
      ]);
    case "users":
      return compact([email && `email:${email}`]);
  }
}

/** The key that identifies a row or record; empty when it has none. */
export function getPrimaryKey(kind: ImportKind, matchable: Matchable): string {
  return getMatchKeys(kind, matchable)[0] ?? "";
}
