import IconArrowsSort from "@tabler/icons-react-native/IconArrowsSort";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { useWorkspace } from "@/contexts/workspace-context";
import { showToast } from "@/lib/toast";
import type { Visit } from "@domain";
import { CallingOrderList } from "./calling-order-list";

/** Changes the calling order of `visits`, the planned visits of one person and day. */
export function ReorderButton({ visits }: { visits: Visit[] }): ReactElement {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const [orderedIds, setOrderedIds] = useState<string[] | null>(null);
  const orderedVisits = orderedIds?.flatMap((id) => visits.find((visit) => visit.id === id) ?? []);
  const setOrder = (newOrder: Visit[]) => setOrderedIds(newOrder.map(({ id }) => id));

  async function saveOrder(newOrder: Visit[]): Promise<void> {
    const firstIndex = Math.min(...newOrder.map(({ plan_index }) => plan_index));
    await Promise.all(
      newOrder.map((visit, index) => editor.saveRecord("visits", visit, { plan_index: firstIndex + index })),
    );
    setOrderedIds(null);
    showToast(t("common.saved"));
  }

  return (
    <>
      <IconButton icon={IconArrowsSort} label={t("plans.reorder")} onPress={() => setOrder(visits)} />
      {orderedVisits && (
        <Sheet
          title={t("plans.callingOrder")}
          onClose={() => setOrderedIds(null)}
          footer={<Button label={t("common.save")} onPress={() => saveOrder(orderedVisits)} />}
        >
          <CallingOrderList
            items={orderedVisits}
            getRowProps={({ customer_name }) => ({ title: customer_name })}
            onReorder={setOrder}
          />
        </Sheet>
      )}
    </>
  );
}
