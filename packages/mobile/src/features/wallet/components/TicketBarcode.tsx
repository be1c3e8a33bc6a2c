import { formatTicketReference, type Ticket } from "@thonder/domain";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Caption, Column, Text } from "@/components/ui";
import { radius, spacing } from "@/theme";

import { useScanMode } from "../hooks/useScanMode";
import { strings } from "../strings";

const MAX_SIZE = 272;
/** The gutter and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;
/** Scanners need 4 blank modules. The signature alone makes a symbol at least 41 modules wide. */
const QUIET_ZONE_RATIO = 4 / 41;

interface TicketBarcodeProps {
  ticket: Ticket;
  /** False for a used or expired ticket, which a machine would refuse. */
  showsScanHint: boolean;
}

/** Black on white in both themes, since scanners expect that. */
export function TicketBarcode({ ticket, showsScanHint }: TicketBarcodeProps): ReactNode {
  useScanMode();
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - HORIZONTAL_INSET);
  return (
    <>
      <View accessible role="img" aria-label={strings.detail.barcode} style={styles.frame}>
        <QRCode
          value={ticket.barcodePayload}
          size={size}
          quietZone={size * QUIET_ZONE_RATIO}
          color="black"
          backgroundColor="white"
        />
      </View>
      <Column
        accessible
        role="group"
        aria-label={`${strings.detail.reference}: ${[...ticket.orderRef].join(" ")}`}
      >
        <Caption align="center">
          {showsScanHint ? strings.detail.scanHint : strings.detail.reference}
        </Caption>
        <Text selectable variant="display" align="center" tabular style={styles.reference}>
          {formatTicketReference(ticket.orderRef)}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.tile, overflow: "hidden" },
  reference: { letterSpacing: 2 },
});
