import IconUserOff from "@tabler/icons-react-native/IconUserOff";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { InactiveOwner } from "@/hooks/accounts/use-inactive-owners";
import { usePersonName } from "@/hooks/use-people";

export function InactiveOwnerRow({
  owner,
  onPress,
}: {
  owner: InactiveOwner;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  return (
    <ListRow
      title={t("accounts.handover.waitingCount", { count: owner.customerCount })}
      subtitle={t("accounts.handover.leftBy", { name: getPersonName(owner.id) })}
      leading={<Icon glyph={IconUserOff} color="warning" />}
      onPress={onPress}
    />
  );
}
