import type { CallableHandler } from "../lib/context";
import { queryRecords } from "../lib/records";
import { runTransaction } from "../lib/transaction";
import { COMPANY_ID, RefusalError, type RecordQuery } from "@domain";

const SUBMITTED_ORDER_QUERY: RecordQuery<"orders"> = {
  collection: "orders",
  filters: [["status", "in", ["submitted", "approved", "rejected", "delivered"]]],
  limit: 1,
};

export const getCompanyOptions: CallableHandler<"getCompanyOptions"> = async ({ locale }, { database }) => {
  const submittedOrders = await queryRecords(database, SUBMITTED_ORDER_QUERY);
  const currencyNames = new Intl.DisplayNames(locale, { type: "currency" });
  return {
    is_locked: submittedOrders.length > 0,
    currencies: Intl.supportedValuesOf("currency").map((code) => ({
      code,
      name: currencyNames.of(code) ?? code,
    })),
    time_zones: Intl.supportedValuesOf("timeZone"),
  };
};

export const updateCompany: CallableHandler<"updateCompany"> = (fields, { database }) =>
  runTransaction(database, async (transaction) => {
    const current = await transaction.getRecord("settings", COMPANY_ID);
    if (fields.currency !== current?.currency || fields.time_zone !== current.time_zone) {
      const submittedOrders = await transaction.queryRecords(SUBMITTED_ORDER_QUERY);
      if (submittedOrders.length > 0) throw new RefusalError("company_locked");
    }
    const company = { id: COMPANY_ID, ...fields };
    transaction.setRecord("settings", company);
    return company;
  });
