import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card, IconTile, ListRow, Row, Text } from "@/components/ui";
import { ticketStrings } from "@/lib/ticketStrings";
import { spacing } from "@/theme";

import { describeProduct, describeTiming, describeWalletItem } from "../lib/describeWalletItem";
import { removeTicket } from "../lib/removeTicket";
import { isRemovable, type WalletItem } from "../lib/walletItem";
import { strings } from "../strings";
import { TicketStateBadge } from "./TicketStateBadge";

/** The states that neither the group nor the date line conveys. */
const BADGE_STATES: readonly WalletItem["state"][] = ["checking", "pending", "refunded"];

export interface TicketCardProps {
  item: WalletItem;
  nowMs: number;
  onPress: () => void;
}

export function TicketRow({ item, nowMs, onPress }: TicketCardProps): ReactNode {
  const { id, details, state } = item;
  return (
    <Card style={styles.card}>
      <ListRow
        title={ticketStrings.route(details)}
        subtitle={describeProduct(item)}
        label={describeWalletItem(item, nowMs)}
        leading={<IconTile icon={Ticket} tone={isRemovable(item) ? "neutral" : "primary"} />}
        accessibilityActions={isRemovable(item) ? [{ name: "remove", label: strings.remove }] : []}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "remove" && removeTicket(id)
        }
        onPress={onPress}
      >
        <Row wrap style={styles.timing}>
          <Text variant="label" color={isRemovable(item) ? "textSecondary" : "text"}>
            {describeTiming(item, nowMs)}
          </Text>
          {BADGE_STATES.includes(state) && <TicketStateBadge state={state} />}
        </Row>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  timing: { rowGap: spacing.xs },
});
