import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, useFontScale } from "@/theme";

import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

const MAX_ICON_SCALE = 1.5;

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color: ColorName;
  variant?: "small" | "label" | "caption";
  tabular?: boolean;
}

/** An icon and its text in one colour, so that a status never relies on colour alone. */
export function IconLabel({
  icon,
  label,
  color,
  variant = "small",
  tabular,
}: IconLabelProps): ReactNode {
  const isSmall = variant === "small";
  const iconSize = (isSmall ? 14 : 16) * Math.min(useFontScale(), MAX_ICON_SCALE);
  return (
    <Row gap={isSmall ? "xs" : "sm"} style={styles.row}>
      <Icon icon={icon} size={iconSize} color={color} />
      <Text variant={variant} color={color} tabular={tabular}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, maxWidth: "100%" } });
