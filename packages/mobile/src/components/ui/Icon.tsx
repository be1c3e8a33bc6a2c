import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, useTheme } from "@/theme";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Decorative: the enclosing control or adjacent text carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = "text", filled }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={filled ? colors[color] : "none"} />
    </View>
  );
}
