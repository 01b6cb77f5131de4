import IconHistory from "@tabler/icons-react-native/IconHistory";
import IconReceipt from "@tabler/icons-react-native/IconReceipt";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import IconShare from "@tabler/icons-react-native/IconShare";
import IconTable from "@tabler/icons-react-native/IconTable";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import type { IconGlyph } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { EXPORT_KINDS, type ExportKind, type ExportProgress } from "@/hooks/reports/export-csv";
import { useCsvExport } from "@/hooks/reports/use-csv-export";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { ReportFilter } from "@domain";

const EXPORT_ICONS: Record<ExportKind, IconGlyph> = {
  summary: IconTable,
  orders: IconReceipt,
  visits: IconRoute,
  activity: IconHistory,
};

interface ExportDialogProps {
  kind: ExportKind;
  progress: ExportProgress | null;
  onCancel: () => void;
}

function ExportDialog({ kind, progress, onCancel }: ExportDialogProps): ReactElement {
  const { t } = useTranslation();
  const fraction = progress?.totalCount ? progress.loadedCount / progress.totalCount : 0;
  return (
    <Dialog
      title={t(`reports.export.kinds.${kind}`)}
      message={progress ? t("reports.export.progress", { ...progress }) : t("reports.export.preparing")}
      buttons={[{ label: t("common.cancel"), variant: "outline", onPress: onCancel }]}
      onClose={onCancel}
    >
      <ProgressBar label={t("reports.export.preparing")} segments={[{ fraction }]} />
    </Dialog>
  );
}

export function ShareCsvButton({ filter }: { filter: ReportFilter }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { running, shareFile, cancelExport } = useCsvExport(filter);
  const items = EXPORT_KINDS.map((kind) => ({
    label: t(`reports.export.kinds.${kind}`),
    icon: EXPORT_ICONS[kind],
    onPress: () => shareFile(kind),
  }));
  return (
    <>
      <Button
        size="small"
        icon={IconShare}
        label={t("reports.export.share")}
        onPress={sheet.open}
        className="flex-1"
      />
      {sheet.isOpen && <MenuSheet title={t("reports.export.share")} items={items} onClose={sheet.close} />}
      {running && <ExportDialog {...running} onCancel={cancelExport} />}
    </>
  );
}
