import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { useAction, type Action } from "@/hooks/use-action";
import { mergeClasses } from "@/lib/merge-classes";
import { Icon, type IconGlyph } from "./icon";
import { Spinner } from "./spinner";
import { Text, type TextColor } from "./text";

const CONTENT_COLORS = {
  primary: "on-fill",
  destructive: "on-fill",
  outline: "foreground",
  link: "success",
} satisfies Record<string, TextColor>;

const getButtonClasses = cva(
  "flex-row items-center justify-center gap-1.5 rounded-md py-2 active:opacity-70",
  {
    variants: {
      variant: {
        primary: "bg-success-fill",
        destructive: "bg-danger-fill",
        outline: "border border-outline bg-card",
        link: "",
      },
      size: { large: "min-h-12 px-2", small: "min-h-11 px-3" },
      isDisabled: { true: "opacity-50" },
    },
  },
);

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button shows a spinner. A rejection is shown as a toast. */
  onPress: Action;
  icon?: IconGlyph;
  variant?: keyof typeof CONTENT_COLORS;
  size?: "large" | "small";
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibleName?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "large",
  isDisabled = false,
  accessibleName = label,
  className,
}: ButtonProps): ReactElement {
  const [runAction, isPending] = useAction(onPress);
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={runAction}
      className={mergeClasses(getButtonClasses({ variant, size, isDisabled }), className)}
    >
      {isPending ? <Spinner color={color} /> : icon && <Icon glyph={icon} color={color} />}
      <Text
        variant={size === "large" ? "item" : "label"}
        color={color}
        className="shrink text-center font-semibold"
      >
        {label}
      </Text>
    </Pressable>
  );
}
