import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { StartVisitSheet } from "@/components/visits/start-visit-sheet";
import { useDisclosure } from "@/hooks/use-disclosure";

export function StartVisitTile(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button icon={IconMapPin} label={t("visits.start")} onPress={sheet.open} />
      {sheet.isOpen && <StartVisitSheet onClose={sheet.close} />}
    </>
  );
}
