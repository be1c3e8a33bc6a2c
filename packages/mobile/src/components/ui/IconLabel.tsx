import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/theme";

import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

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
  return (
    <Row gap={isSmall ? "xs" : "sm"} style={styles.row}>
      <Icon icon={icon} size={isSmall ? 14 : 16} color={color} />
      <Text variant={variant} color={color} tabular={tabular}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, maxWidth: "100%" } });
