import { type Line, TRANSIT_MODE_BY_SERVICE_TYPE } from "@thonder/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row, Text } from "@/components/ui";
import { getLineColors, useTheme } from "@/theme";

import { MODE_ICONS } from "./modeIcons";
import { strings } from "./strings";

interface LineBadgeProps {
  line: Pick<Line, "line" | "serviceType" | "lineColour">;
  /** A small badge has no mode icon. */
  size?: "small" | "regular";
  /** A national rail line is named after a terminus, which would repeat or contradict the destination. */
  isBesideDestination?: boolean;
}

export function LineBadge({
  line,
  size = "regular",
  isBesideDestination,
}: LineBadgeProps): ReactNode {
  const { fill, text, outline } = getLineColors(line, useTheme());
  const ModeIcon = MODE_ICONS[TRANSIT_MODE_BY_SERVICE_TYPE[line.serviceType]];
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        styles[size],
        isBesideDestination && styles.aligned,
        { backgroundColor: fill, borderColor: outline },
      ]}
    >
      {size === "regular" && (
        <View aria-hidden>
          <ModeIcon size={15} color={text} />
        </View>
      )}
      <Text variant={size === "small" ? "tiny" : "label"} style={[styles.name, { color: text }]}>
        {isBesideDestination && line.serviceType === "nationalRail" ? strings.rail : line.line}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", borderWidth: 1 },
  regular: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: 8 },
  small: { paddingHorizontal: 5, borderRadius: 6 },
  // Fits three characters, so that the destinations in a list line up.
  aligned: { minWidth: 66, justifyContent: "center" },
  name: { fontWeight: "800" },
});
