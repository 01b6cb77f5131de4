import IconEraser from "@tabler/icons-react-native/IconEraser";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DeletionBadge } from "@/components/accounts/deletion-badge";
import { ListTemplate } from "@/components/templates/list-template";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { useFormatter } from "@/contexts/formatter-context";
import { PAGE_SIZE, useRecords } from "@/hooks/data/use-records";
import { usePersonName } from "@/hooks/use-people";
import type { RouteProps } from "@/navigation/types";
import { OPEN_DELETION_REQUESTS_QUERY, type RecordQuery } from "@domain";

const GROUPS = ["open", "resolved"] as const;
type Group = (typeof GROUPS)[number];

const GROUP_QUERIES: Record<Group, RecordQuery<"deletionRequests">> = {
  open: OPEN_DELETION_REQUESTS_QUERY,
  resolved: {
    collection: "deletionRequests",
    filters: [["resolved_at", ">", 0]],
    sort: ["resolved_at", "desc"],
    limit: PAGE_SIZE,
  },
};

export function DeletionRequestListScreen({ navigation }: RouteProps<"DeletionRequests">): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const getPersonName = usePersonName();
  const [group, setGroup] = useState<Group>("open");
  const requests = useRecords(GROUP_QUERIES[group]);
  const groupOptions = GROUPS.map((value) => ({ value, label: t(`accounts.deletion.groups.${value}`) }));

  return (
    <ListTemplate
      title={t("accounts.deletion.title")}
      query={requests}
      mainFilter={{ label: t("common.show"), options: groupOptions, value: group, onChange: setGroup }}
      renderRow={(request) => (
        <ListRow
          title={getPersonName(request.user_id)}
          subtitle={t("accounts.deletion.requestedOn", { date: formatDate(request.requested_at) })}
          leading={<Avatar name={getPersonName(request.user_id)} />}
          trailing={<DeletionBadge request={request} />}
          onPress={() => navigation.navigate("User", { id: request.user_id })}
        />
      )}
      formatCount={(count) => t("accounts.deletion.count", { count })}
      empty={{
        icon: IconEraser,
        title: t(`accounts.deletion.empty.${group}`),
        description: t("accounts.deletion.emptyHint"),
      }}
    />
  );
}
