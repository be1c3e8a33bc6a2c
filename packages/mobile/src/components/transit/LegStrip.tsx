import { isTransitLeg, type Leg } from "@thonder/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, Row, Text } from "@/components/ui";
import { getLegMinutes } from "@/lib/legTimes";

import { LineBadge } from "./LineBadge";
import { MODE_ICONS } from "./modeIcons";

/** The legs of an itinerary as line badges, and as mode icons with their minutes. */
export function LegStrip({ legs }: { legs: Leg[] }): ReactNode {
  return (
    <Row wrap gap="xs">
      {legs.map((leg, legIndex) => (
        <Row key={legIndex} gap="xs" style={styles.leg}>
          {isTransitLeg(leg) ? (
            <LineBadge line={leg} />
          ) : (
            <Row style={styles.streetLeg}>
              <Icon icon={MODE_ICONS[leg.mode]} size={16} color="textSecondary" />
              <Text variant="small" color="textSecondary">
                {getLegMinutes(leg)}
              </Text>
            </Row>
          )}
          {legIndex < legs.length - 1 && <Icon icon={ChevronRight} size={12} color="outline" />}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ leg: { maxWidth: "100%" }, streetLeg: { columnGap: 2 } });
