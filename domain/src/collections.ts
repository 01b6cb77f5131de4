import { omit } from "es-toolkit";
import type { Instant } from "./calendar";
import type { Ownership } from "./permissions";
import { getPhoneKey } from "./phone";
import type { ActivityEvent } from "./records/activity-event";
import type { Company, Target, Team } from "./records/company";
import type { Customer } from "./records/customer";
import type { Figures } from "./records/figures";
import type { Message } from "./records/message";
import type { Order, SyncEvent } from "./records/order";
import type { Product } from "./records/product";
import type { DeletionRequest, Profile } from "./records/profile";
import type { Task } from "./records/task";
import type { Visit, VisitLock } from "./records/visit";
import { buildSearchKeys, foldText } from "./search";

/** Marks a deleted record's id, so that a replayed "create" cannot restore the record. */
interface Tombstone {
  id: string;
  deleted_at: Instant;
}

/** The record type of each Firestore collection. */
export interface Records {
  activityEvents: ActivityEvent;
  customers: Customer;
  deletionRequests: DeletionRequest;
  figures: Figures;
  messages: Message;
  orders: Order;
  products: Product;
  profiles: Profile;
  settings: Company;
  syncEvents: SyncEvent;
  targets: Target;
  tasks: Task;
  teams: Team;
  tombstones: Tombstone;
  visitLocks: VisitLock;
  visits: Visit;
}
export type Collection = keyof Records;

export const OWNER_FIELDS = {
  activityEvents: "user_id",
  customers: "owner_id",
  figures: "rep_id",
  orders: "rep_id",
  targets: "rep_id",
  tasks: "assignee_id",
  visits: "rep_id",
} as const satisfies { [C in Collection]?: keyof Records[C] };

/** A collection whose records are readable by their owner, their team's manager and admins. */
export type OwnedCollection = keyof typeof OWNER_FIELDS;

export function getOwnership<C extends OwnedCollection>(collection: C, record: Records[C]): Ownership {
  const ownerField = OWNER_FIELDS[collection] as string as keyof Records[C];
  return { ownerId: record[ownerField] as string, teamId: record.team_id };
}

/** Fields that are stored only to be queried. They are derived on write and dropped on read. */
const INDEX_FIELDS = ["search_keys", "phone_key", "code_key", "sku_key", "synced_at"] as const;
export type IndexField = (typeof INDEX_FIELDS)[number];

export type DocumentData = Record<string, unknown>;

const INDEX_FIELD_BUILDERS: { [C in Collection]?: (record: Records[C]) => DocumentData } = {
  customers: (customer) => ({
    search_keys: buildSearchKeys(customer),
    phone_key: getPhoneKey(customer.phone),
    code_key: customer.code === null ? null : foldText(customer.code),
  }),
  products: (product) => ({ sku_key: foldText(product.sku) }),
};

/** The stored form of `record`. The writer adds `synced_at`, which is a server timestamp. */
export function encodeRecord<C extends Collection>(collection: C, record: Records[C]): DocumentData {
  return { ...record, ...INDEX_FIELD_BUILDERS[collection]?.(record) };
}

/** Documents are not validated on read: the rules and the callables validate every write. */
export function decodeRecord<C extends Collection>(data: DocumentData): Records[C] {
  return omit(data, INDEX_FIELDS) as unknown as Records[C];
}
