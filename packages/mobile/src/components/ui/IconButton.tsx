import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { type ColorName, createStyleHook, radius } from "@/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: "raised" | "sunken" | "plain";
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = "raised",
  color,
  filled,
  disabled,
  onPress,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} size={22} color={color} filled={filled} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  raised: { width: 48, height: 48, backgroundColor: colors.card, boxShadow: cardShadow },
  sunken: { backgroundColor: colors.sunken },
  plain: { backgroundColor: "transparent" },
}));
