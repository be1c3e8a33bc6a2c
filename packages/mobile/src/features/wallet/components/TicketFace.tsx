import Hourglass from "lucide-react-native/icons/hourglass";
import TicketX from "lucide-react-native/icons/ticket-x";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Badge, Caption, Card, Column, Icon, Text } from "@/components/ui";
import { createStyleHook, radius, spacing, useTheme } from "@/theme";

import type { WalletItem } from "../lib/walletItem";
import { strings } from "../strings";
import { TicketBarcode } from "./TicketBarcode";
import { TicketRoute } from "./TicketRoute";

function NoBarcodeNotice({
  state,
  hasError,
}: {
  state: keyof typeof strings.detail.notices;
  hasError: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, message } = strings.detail.notices[state];
  return (
    <Column role="status" aria-live="polite" align="center" gap="sm" style={styles.notice}>
      {state === "refunded" || hasError ? (
        <Icon icon={state === "refunded" ? Undo2 : Hourglass} size={32} color="textSecondary" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      )}
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Caption align="center">{message}</Caption>
    </Column>
  );
}

interface TicketFaceProps {
  item: WalletItem;
  /** True when the latest request for the ticket failed. */
  hasError: boolean;
}

export function TicketFace({
  item: { state, details, ticket },
  hasError,
}: TicketFaceProps): ReactNode {
  const styles = useStyles();
  const isFinished = state === "used" || state === "expired";
  return (
    <Card style={styles.card}>
      <TicketRoute route={details} align="center" />
      {details.sample && <Badge tone="warning" label={strings.sampleTicket} />}
      {isFinished && <Badge tone="danger" icon={TicketX} label={strings.detail.finished[state]} />}
      {state === "checking" || state === "pending" || state === "refunded" ? (
        <NoBarcodeNotice state={state} hasError={hasError} />
      ) : (
        ticket && <TicketBarcode ticket={ticket} showsScanHint={!isFinished} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { alignItems: "center" },
  notice: {
    alignSelf: "stretch",
    justifyContent: "center",
    minHeight: 240,
    padding: spacing.lg,
    borderRadius: radius.tile,
    backgroundColor: colors.sunken,
  },
}));
