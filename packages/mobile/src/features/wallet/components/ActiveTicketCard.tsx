import { formatPrice } from "@thonder/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Card, Icon, Row, Text } from "@/components/ui";
import { createStyleHook, radius, spacing, useTheme } from "@/theme";

import { describeProduct, describeTiming, describeWalletItem } from "../lib/describeWalletItem";
import { strings } from "../strings";
import { TicketRoute } from "./TicketRoute";
import type { TicketCardProps } from "./TicketRow";

const NOTCH_SIZE = 16;

function Perforation(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <Svg height={2} style={styles.line}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.onPrimary}
          strokeOpacity={0.6}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      </Svg>
      <View style={styles.notch} />
    </Row>
  );
}

export function ActiveTicketCard({ item, nowMs, onPress }: TicketCardProps): ReactNode {
  const styles = useStyles();
  const { details } = item;
  return (
    <Card aria-label={describeWalletItem(item, nowMs)} onPress={onPress} style={styles.card}>
      <Row wrap align="baseline">
        <Text variant="label" color="onPrimary" style={styles.product}>
          {describeProduct(item)}
        </Text>
        <Text variant="bodyStrong" color="onPrimary" tabular>
          {formatPrice(details.amountMinor)}
        </Text>
      </Row>
      <TicketRoute route={details} color="onPrimary" />
      <Perforation />
      <Row wrap justify="space-between">
        <Text variant="label" color="onPrimary">
          {describeTiming(item, nowMs)}
        </Text>
        <Row gap="xs">
          <Text variant="label" color="onPrimary">
            {strings.showBarcode}
          </Text>
          <Icon icon={ChevronRight} size={16} color="onPrimary" />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: spacing.sm, backgroundColor: colors.primary, boxShadow: [] },
  product: { flexGrow: 1, flexBasis: "65%" },
  perforation: { marginHorizontal: -spacing.lg - NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  line: { flex: 1 },
}));
