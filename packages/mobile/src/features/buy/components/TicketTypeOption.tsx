import { formatPrice } from "@thonder/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Column, Row, Skeleton, Text } from "@/components/ui";
import { joinDetails } from "@/lib/format";
import { createStyleHook, radius, spacing } from "@/theme";

import { strings } from "../strings";

const BORDER_WIDTH = 2;

interface TicketTypeOptionProps {
  name: string;
  description: string;
  saving: string | null;
  /** Null when the type is not sold; undefined while the price is unknown. */
  amountMinor: number | null | undefined;
  isLoading: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function TicketTypeOption({
  name,
  description,
  saving,
  amountMinor,
  isLoading,
  isSelected,
  onSelect,
}: TicketTypeOptionProps): ReactNode {
  const styles = useStyles();
  const price = amountMinor ? formatPrice(amountMinor) : null;
  const detail = amountMinor === null ? strings.notSold : (saving ?? description);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails([name, price, detail], ", ")}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <Column fill>
        <Row wrap justify="space-between" style={styles.header}>
          <Text variant="bodyStrong">{name}</Text>
          {price && (
            <Text variant="heading" tabular>
              {price}
            </Text>
          )}
          {isLoading && <Skeleton width={56} />}
        </Row>
        <Text variant={saving ? "label" : "caption"} color={saving ? "success" : "textSecondary"}>
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: spacing.md - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.card,
  },
  selectedCard: { borderColor: colors.primary },
  header: { rowGap: 0 },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary },
}));
