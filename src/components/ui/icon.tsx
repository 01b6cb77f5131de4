import type IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorToken } from "@/constants/colors";
import { useTheme } from "@/contexts/theme-context";

export type IconGlyph = typeof IconRoute;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ glyph: Glyph, size = 20, color = "foreground" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
