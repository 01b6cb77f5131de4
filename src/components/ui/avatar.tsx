import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./text";

const getAvatarClasses = cva("items-center justify-center", {
  variants: {
    variant: {
      row: "h-9 w-9 rounded-md bg-success-tint",
      header: "h-12 w-12 rounded-md bg-success-tint",
      user: "h-9 w-9 rounded-full bg-success-fill",
    },
  },
});

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return initials.slice(0, 2).join("").toUpperCase();
}

export function Avatar({
  name,
  variant = "row",
}: {
  name: string;
  variant?: "row" | "header" | "user";
}): ReactElement {
  return (
    <View aria-hidden className={getAvatarClasses({ variant })}>
      <Text
        variant="label"
        color={variant === "user" ? "on-fill" : "success"}
        maxFontSizeMultiplier={1}
        className="font-bold"
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
