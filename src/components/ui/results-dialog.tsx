import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ItemResult } from "@/lib/bulk-results";
import { Dialog } from "./dialog";
import { Icon } from "./icon";
import { Text } from "./text";

interface ResultsDialogProps {
  title: string;
  results: ItemResult[];
  onClose: () => void;
}

/** The outcome of a bulk action, item by item. */
export function ResultsDialog({ title, results, onClose }: ResultsDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose} buttons={[{ label: t("common.done"), onPress: onClose }]}>
      {results.map(({ id, label, isSuccess, message }) => (
        <View key={id} className="flex-row gap-2">
          <Icon
            glyph={isSuccess ? IconCircleCheck : IconAlertCircle}
            color={isSuccess ? "success" : "danger"}
          />
          <View className="flex-1">
            <Text variant="item">{label}</Text>
            <Text variant="small" color={isSuccess ? "neutral" : "danger"}>
              {message}
            </Text>
          </View>
        </View>
      ))}
    </Dialog>
  );
}
