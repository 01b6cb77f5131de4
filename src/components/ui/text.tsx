import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { Tone } from "@/constants/colors";
import { mergeClasses } from "@/lib/merge-classes";

const getTextClasses = cva("", {
  variants: {
    variant: {
      figure: "text-2xl font-bold",
      title: "text-lg font-bold",
      heading: "text-base font-bold",
      item: "text-base font-medium leading-5",
      body: "text-base",
      label: "text-sm font-medium",
      small: "text-sm",
      caption: "text-xs",
    },
  },
  defaultVariants: { variant: "body" },
});

export type TextColor = Tone | "foreground" | "on-fill";

interface TextProps extends NativeTextProps, VariantProps<typeof getTextClasses> {
  color?: TextColor;
}

export function Text({ variant, color = "foreground", className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={mergeClasses(getTextClasses({ variant }), `text-${color}`, className)}
      {...props}
    />
  );
}
