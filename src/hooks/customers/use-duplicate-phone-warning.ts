import { skipToken, useQuery } from "@tanstack/react-query";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "@/contexts/workspace-context";
import { getPhoneKey, normalizePhone, type CallableInput, type Customer, type CustomerFields } from "@domain";
import { useNetworkStatus } from "../data/use-network-status";
import { useWorkingSet } from "../data/use-working-set";
import { useDebouncedValue } from "../use-debounced-value";
import { usePersonName } from "../use-people";

const TYPING_DELAY_MS = 400;

interface DuplicatePhoneWarning {
  /** The warning for the phone in the form; null when there is none, or none yet. */
  warning: string | null;
  checkPhone: (input: CallableInput<"findPhoneOwners">) => Promise<string | null>;
}

/** Warns when another customer of the team has the form's phone. Offline, it covers the user's own customers. */
export function useDuplicatePhoneWarning(
  control: Control<CustomerFields>,
  customer: Customer | null,
): DuplicatePhoneWarning {
  const { t } = useTranslation();
  const { backend } = useWorkspace();
  const isOnline = useNetworkStatus() === "online";
  const ownCustomers = useWorkingSet("customers").data ?? [];
  const getPersonName = usePersonName();
  const [phoneText, ownerId] = useWatch({ control, name: ["phone", "owner_id"] });
  const phone = useDebouncedValue(normalizePhone(phoneText), TYPING_DELAY_MS);

  async function checkPhone(input: CallableInput<"findPhoneOwners">): Promise<string | null> {
    const phoneKey = getPhoneKey(input.phone);
    const ownMatch = ownCustomers.find(
      (other) => other.id !== input.customer_id && getPhoneKey(other.phone) === phoneKey,
    );
    if (ownMatch) return t("customers.duplicateOwn", { name: ownMatch.name });

    const ownerIds = isOnline ? await backend.callFunction("findPhoneOwners", input).catch(() => []) : [];
    return ownerIds.length === 0
      ? null
      : t("customers.duplicateColleague", { name: ownerIds.map(getPersonName).join(", ") });
  }

  const customerId = customer?.id ?? null;
  const { data: warning = null } = useQuery({
    queryKey: ["duplicate-phone", phone, ownerId, customerId],
    queryFn:
      phone === null || phone === customer?.phone
        ? skipToken
        : () => checkPhone({ phone, owner_id: ownerId, customer_id: customerId }),
    gcTime: 0,
  });
  return { warning, checkPhone };
}
