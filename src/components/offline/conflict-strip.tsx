import IconArrowsExchange from "@tabler/icons-react-native/IconArrowsExchange";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "@/components/ui/icon-button";
import { Strip } from "@/components/ui/strip";
import { useWorkspace } from "@/contexts/workspace-context";
import { useOpenRecord } from "@/hooks/use-open-record";

/** Names a record that somebody else had changed too, until the user dismisses the notice. */
export function ConflictStrip(): ReactElement | null {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { conflicts } = useWorkspace().stores;
  const notice = useStore(conflicts, ({ notices }) => notices[0]);
  if (!notice) return null;

  const dismissNotice = () =>
    void conflicts.setState(({ notices }) => ({ notices: notices.filter((other) => other !== notice) }));
  return (
    <Strip
      tone="warning"
      icon={IconArrowsExchange}
      text={t(`offline.conflict.${notice.outcome}`, {
        name: notice.label,
        kind: t(`offline.kinds.${notice.collection}`),
      })}
      onPress={() => openRecord(notice.collection, notice.recordId)}
      trailingControl={
        <IconButton icon={IconX} label={t("common.dismiss")} color="warning" onPress={dismissNotice} />
      }
    />
  );
}
