import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { ColorToken } from "@/constants/colors";
import { useAction, type Action } from "@/hooks/use-action";
import { mergeClasses } from "@/lib/merge-classes";
import { Icon, type IconGlyph } from "./icon";
import { Spinner } from "./spinner";

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: Action;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  const [runAction, isPending] = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled || isPending}
      onPress={runAction}
      className={mergeClasses(
        "h-11 w-11 items-center justify-center rounded-md active:opacity-60",
        isDisabled && "opacity-40",
        className,
      )}
    >
      {isPending ? <Spinner color={color} /> : <Icon glyph={icon} size={22} color={color} />}
    </Pressable>
  );
}
