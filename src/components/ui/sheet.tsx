import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { mergeClasses } from "@/lib/merge-classes";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface SheetProps {
  title: string;
  /** Fills the screen, and leaves scrolling to `children`. Otherwise the sheet fits its content. */
  isTall?: boolean;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A panel at the bottom of the screen, open while it is mounted. */
export function Sheet({ title, isTall = false, footer, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      placement="bottom"
      panelClassName={mergeClasses("rounded-t-2xl border-t", isTall && "flex-1")}
    >
      <View className="min-h-14 flex-row items-center border-b border-border pl-4 pr-1">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        <IconButton icon={IconX} label={t("common.close")} onPress={onClose} />
      </View>
      {isTall ? children : <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>}
      {footer && <View className="border-t border-border p-3">{footer}</View>}
    </Overlay>
  );
}
