import { union } from "es-toolkit";
import { COMPANY_ID, RefusalError, SUBMITTED_ORDER_QUERY, type Locale } from "@domain";
import type { CallableHandler } from "../lib/context";
import { getCompany, queryRecords } from "../lib/records";
import { runTransaction } from "../lib/transaction";

/** Includes the zone's name, because some ids hold a city's former name: "Asia/Calcutta · India Standard Time". */
function formatTimeZone(timeZone: string, locale: Locale): string {
  const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: "longGeneric" }).formatToParts();
  const names = parts.filter(({ type }) => type === "timeZoneName").map(({ value }) => value);
  return [timeZone.replaceAll("_", " "), ...names].join(" · ");
}

export const getCompanyOptions: CallableHandler<"getCompanyOptions"> = async ({ locale }, { database }) => {
  const [company, submittedOrders] = await Promise.all([
    getCompany(database),
    queryRecords(database, SUBMITTED_ORDER_QUERY),
  ]);
  const currencies = union([company.currency], Intl.supportedValuesOf("currency"));
  const timeZones = union([company.time_zone], Intl.supportedValuesOf("timeZone"));
  const currencyNames = new Intl.DisplayNames(locale, { type: "currency" });
  return {
    is_locked: submittedOrders.length > 0,
    currency: currencies.map((value) => ({ value, label: `${value} · ${currencyNames.of(value)}` })),
    time_zone: timeZones.map((value) => ({ value, label: formatTimeZone(value, locale) })),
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
