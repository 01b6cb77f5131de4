import { randomUUID } from "node:crypto";
import { pick } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import {
  customerFieldsSchema,
  foldText,
  getPhoneKey,
  getPolicy,
  type Customer,
  type CustomerFields,
  type ImportDefaults,
  type ImportRow,
  type Instant,
  type RecordQuery,
} from "@domain";
import { handOverCustomers } from "../accounts/handover";
import type { CallContext } from "../lib/context";
import { queryRecords } from "../lib/records";
import { commitRows, type CommitPolicy } from "./commit-rows";
import { createOwnerResolver } from "./owners";
import { planRows, requireValue, type Importer, type RowPlan } from "./plan";
import { queryByValues } from "./query-by-values";

const ALL_CUSTOMERS: RecordQuery<"customers"> = { collection: "customers", filters: [] };
const CUSTOMERS_WITHOUT_CODE: RecordQuery<"customers"> = {
  collection: "customers",
  filters: [["code_key", "==", null]],
};

function buildMetadata(now: Instant): Omit<Customer, keyof CustomerFields | "team_id" | "code" | "sort_key"> {
  return {
    id: randomUUID(),
    created_by: null,
    created_at: now,
    updated_at: now,
    revision: randomUUID(),
    former_owner_ids: [],
    handed_over_at: null,
    last_visit_at: null,
    last_order: null,
    deleted_at: null,
  };
}

async function loadPolicy(
  { database, now }: CallContext,
  defaults: ImportDefaults,
): Promise<CommitPolicy<"customers">> {
  const profiles = await queryRecords(database, { collection: "profiles", filters: [] });
  const resolveOwner = createOwnerResolver(profiles, defaults.owner_id);
  const defaultFields = { ...getPolicy("customers").defaultFields, ...defaults };
  return {
    kind: "customers",
    buildRecord(row, current) {
      const name = requireValue("name", row.name ?? current?.name);
      const phone = requireValue("phone", row.phone ?? current?.phone);
      const ownerFields = resolveOwner(row, current);
      return {
        ...(current ?? buildMetadata(now)),
        ...customerFieldsSchema.parse({ ...(current ?? defaultFields), ...row, ...ownerFields, name, phone }),
        ...ownerFields,
        code: current?.code ?? row.code ?? null,
        sort_key: foldText(name),
      };
    },
    getLabel: (customer) => customer.name,
    getValues: (customer) => ({
      ...pick(customer, ["name", "phone", "code", "type", "contact_person", "area", "address", "notes"]),
      owner: customer.owner_id,
    }),
    // Only a handover changes the owner, because the customer's open work has to move too.
    getDeferredFields: (current) => pick(current, ["owner_id", "team_id"]),
  };
}

function listPhoneKeys(rows: ImportRow[]): (string | undefined)[] {
  return rows.map(({ phone }) => phone && getPhoneKey(phone));
}

async function findCandidates(database: Firestore, rows: ImportRow[]): Promise<Customer[]> {
  const codeKeys = rows.map(({ code }) => code && foldText(code));
  const codeHolders = await queryByValues(database, ALL_CUSTOMERS, "code_key", codeKeys);
  const takenCodeKeys = new Set(
    codeHolders.filter(({ deleted_at }) => deleted_at === null).map(({ code }) => code && foldText(code)),
  );

  const rowsWithoutCode = rows.filter(({ code }) => code === undefined);
  const rowsWithNewCode = rows.filter(({ code }) => code !== undefined && !takenCodeKeys.has(foldText(code)));
  const phoneHolders = await Promise.all([
    queryByValues(database, ALL_CUSTOMERS, "phone_key", listPhoneKeys(rowsWithoutCode)),
    queryByValues(database, CUSTOMERS_WITHOUT_CODE, "phone_key", listPhoneKeys(rowsWithNewCode)),
  ]);
  return [...codeHolders, ...phoneHolders.flat()];
}

async function handOverChangedCustomers(context: CallContext, plans: RowPlan<Customer>[]): Promise<void> {
  const handovers = new Map<string, { owner_id: string; recipient_id: string; customer_ids: string[] }>();
  for (const { current, record } of plans) {
    if (current === null || record === null || current.owner_id === record.owner_id) continue;
    const pairKey = `${current.owner_id}/${record.owner_id}`;
    const handover = handovers.get(pairKey) ?? {
      owner_id: current.owner_id,
      recipient_id: record.owner_id,
      customer_ids: [],
    };
    handover.customer_ids.push(record.id);
    handovers.set(pairKey, handover);
  }
  for (const handover of handovers.values()) await handOverCustomers(handover, context);
}

export function createCustomerImporter(context: CallContext, defaults: ImportDefaults): Importer {
  const { database } = context;
  return {
    async previewRows(rows) {
      const [policy, candidates] = await Promise.all([
        loadPolicy(context, defaults),
        findCandidates(database, rows),
      ]);
      return planRows(policy, rows, candidates);
    },

    async writeRows(rows) {
      const plans = await commitRows(database, await loadPolicy(context, defaults), rows);
      await handOverChangedCustomers(context, plans);
      return plans;
    },
  };
}
