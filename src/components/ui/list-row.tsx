import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { createContext, use, type ReactElement, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useAction, type Action } from "@/hooks/use-action";
import { mergeClasses } from "@/lib/merge-classes";
import { CheckMark } from "./check-mark";
import { Icon } from "./icon";
import { Text } from "./text";

export interface RowSelection {
  role: "checkbox" | "radio";
  isSelected: boolean;
  onToggle: Action;
}

/** Turns the `ListRow` below it into a checkbox or radio button, so that any row can be selected. */
export const RowSelectionContext = createContext<RowSelection | null>(null);

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron. Several elements are stacked. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  /** Controls beside the pressable area. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?: Action;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  leadingControl,
  trailingControl,
  onPress,
}: ListRowProps): ReactElement {
  const selection = use(RowSelectionContext);
  const action = selection?.onToggle ?? onPress;
  const [runAction] = useAction(action);
  const layoutClasses = mergeClasses(
    "min-h-14 flex-1 flex-row items-center gap-3 px-3 py-2",
    Boolean(leadingControl) && "pl-0",
  );
  const chevron = onPress && !selection && !trailingControl && (
    <Icon glyph={IconChevronRight} size={18} color="neutral" />
  );

  const content = (
    <>
      {selection ? (
        <CheckMark isChecked={selection.isSelected} isRound={selection.role === "radio"} />
      ) : (
        leading
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="item" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="neutral" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <View className="items-end gap-1">{trailing || chevron}</View>
    </>
  );

  return (
    <View className="flex-row items-center border-b border-border">
      {leadingControl}
      {action ? (
        <Pressable
          role={selection?.role ?? "button"}
          aria-checked={selection?.isSelected}
          onPress={runAction}
          className={`${layoutClasses} active:bg-muted`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layoutClasses}>{content}</View>
      )}
      {trailingControl}
    </View>
  );
}
