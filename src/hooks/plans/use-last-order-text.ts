import { useTranslation } from "react-i18next";
import { useCompany } from "@/contexts/account-context";
import { useToday } from "@/contexts/time-context";
import { countDaysSinceLastOrder, type Customer } from "@domain";

/** "Last order 12 days ago". Null when there is no `customer`, or it has never ordered. */
export function useLastOrderText(customer: Customer | null | undefined): string | null {
  const { t } = useTranslation();
  const today = useToday();
  const { time_zone: timeZone } = useCompany();
  const dayCount = customer ? countDaysSinceLastOrder(customer, today, timeZone) : null;
  if (dayCount === null) return null;
  return dayCount > 0 ? t("plans.lastOrderAge", { count: dayCount }) : t("plans.lastOrderToday");
}
