import IconArchive from "@tabler/icons-react-native/IconArchive";
import IconRestore from "@tabler/icons-react-native/IconRestore";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useWorkspace } from "@/contexts/workspace-context";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { askConfirmation } from "@/lib/confirmation";
import { showToast } from "@/lib/toast";
import type { Product } from "@domain";

/** Archives an active product, or restores an archived one, and closes the screen. */
export function ArchiveButton({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { callFunction } = useWorkspace();

  async function setActive(active: boolean): Promise<void> {
    await callFunction("setProductActive", { product_id: product.id, active });
    closeScreen();
    showToast(t(active ? "catalog.wasRestored" : "catalog.wasArchived"));
  }

  async function archiveProduct(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("catalog.archiveTitle", { name: product.name }),
      message: t("catalog.archiveMessage"),
      confirmLabel: t("catalog.archiveConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await setActive(false);
  }

  return product.active ? (
    <Button variant="outline" icon={IconArchive} label={t("catalog.archive")} onPress={archiveProduct} />
  ) : (
    <Button
      variant="outline"
      icon={IconRestore}
      label={t("catalog.restore")}
      onPress={() => setActive(true)}
    />
  );
}
