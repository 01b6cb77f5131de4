import {
  buildHandoverFields,
  canSupervise,
  getOpenWorkQuery,
  OWNER_FIELDS,
  RefusalError,
  type EditableCollection,
  type FieldName,
  type OpenWorkCounts,
  type Profile,
  type Records,
} from "@domain";
import { updateRecords } from "../lib/bulk-update";
import type { CallableHandler, CallContext } from "../lib/context";
import { updateRecord } from "../lib/records";
import { requireProfile } from "./profiles";
import { syncWorkTeam } from "./team-change";

interface Handover {
  owner: Profile;
  recipient: Profile;
  /** Null selects all of the owner's customers and open work. */
  customerIds: ReadonlySet<unknown> | null;
}

const WORK_COLLECTIONS = ["visits", "tasks", "orders"] as const;
/**
 * Work moves before its customers, so that after a failure they can still be selected under their owner.
 * The second pass moves the work that the owner added in between.
 */
const MOVE_ORDER = [...WORK_COLLECTIONS, "customers", ...WORK_COLLECTIONS] as const;

function moveRecords<C extends EditableCollection>(
  { database, actor, now }: CallContext,
  collection: C,
  { owner, recipient, customerIds }: Handover,
): Promise<number> {
  const ownerField: string = OWNER_FIELDS[collection];
  const customerField = (collection === "customers" ? "id" : "customer_id") as FieldName<C>;
  return updateRecords(database, {
    ...getOpenWorkQuery(collection, actor, owner.id),
    fieldMask: [customerField, ownerField as FieldName<C>, "former_owner_ids"],
    buildFields(record) {
      if (customerIds && !customerIds.has(record[customerField])) return null;
      return {
        ...buildHandoverFields(collection, record, now),
        [ownerField]: recipient.id,
        team_id: recipient.team_id,
      } as Partial<Records[C]>;
    },
  });
}

export const handOverCustomers: CallableHandler<"handOverCustomers"> = async (input, context) => {
  const { database, actor } = context;
  const [owner, recipient] = await Promise.all([
    requireProfile(database, input.owner_id),
    requireProfile(database, input.recipient_id),
  ]);
  if (!canSupervise(actor, owner.team_id) || !canSupervise(actor, recipient.team_id)) {
    throw new RefusalError("forbidden");
  }
  if (!recipient.active || recipient.team_id === null) throw new RefusalError("owner_unavailable");

  const handover = { owner, recipient, customerIds: input.customer_ids && new Set(input.customer_ids) };
  const counts: OpenWorkCounts = { customers: 0, orders: 0, tasks: 0, visits: 0 };
  for (const collection of MOVE_ORDER) counts[collection] += await moveRecords(context, collection, handover);

  const { team_id: currentTeamId } = await requireProfile(database, recipient.id);
  if (currentTeamId !== recipient.team_id) await syncWorkTeam(context, recipient.id);
  // A listener cannot see records leave, so this write tells the owner's phone to recount its customers.
  await updateRecord(database, "profiles", owner.id, {});
  return counts;
};
