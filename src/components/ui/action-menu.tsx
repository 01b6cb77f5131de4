import IconDotsVertical from "@tabler/icons-react-native/IconDotsVertical";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "@/hooks/use-action";
import { useDisclosure } from "@/hooks/use-disclosure";
import { Icon, type IconGlyph } from "./icon";
import { IconButton } from "./icon-button";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

interface MenuItem {
  label: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress: Action;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          leading={<Icon glyph={icon} color={isDestructive ? "danger" : "foreground"} />}
          onPress={() => {
            onClose();
            return onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

/** A "more" button that opens a sheet of actions. Entries that are false are left out. */
export function ActionMenu({ items }: { items: (MenuItem | false)[] }): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const visibleItems = compact(items);
  if (visibleItems.length === 0) return null;

  return (
    <>
      <IconButton icon={IconDotsVertical} label={t("common.moreActions")} onPress={sheet.open} />
      {sheet.isOpen && (
        <MenuSheet title={t("common.moreActions")} items={visibleItems} onClose={sheet.close} />
      )}
    </>
  );
}
