import { findCoveringTicket, formatPrice, type RailRun } from "@thonder/domain";
import Ticket from "lucide-react-native/icons/ticket";
import TicketCheck from "lucide-react-native/icons/ticket-check";
import type { ReactNode } from "react";

import { IconLabel, Skeleton } from "@/components/ui";
import { joinDetails } from "@/lib/format";
import { ticketStrings } from "@/lib/ticketStrings";
import { useWalletTickets } from "@/store/wallet";
import { typography } from "@/theme";

import { useFare } from "../hooks/useFares";
import { strings } from "../strings";

const SUMMARY_TYPES = ["single", "dayReturn"] as const;

interface RailFareProps {
  run: RailRun;
  /** True when the journey also has a bus or coach, which the fare does not cover. */
  isPartial?: boolean;
}

/** One line with the adult fares of `run`, or the fact that the wallet already covers it. */
export function RailFare({ run, isPartial }: RailFareProps): ReactNode {
  const isCovered = findCoveringTicket(useWalletTickets(), run) !== undefined;
  const { data, isLoading } = useFare(run);
  if (isCovered) {
    return (
      <IconLabel
        icon={TicketCheck}
        variant="label"
        color="primary"
        label={strings.itinerary.inWallet}
      />
    );
  }
  if (isLoading) return <Skeleton width="60%" height={typography.caption.lineHeight} />;

  const priceText = joinDetails(
    SUMMARY_TYPES.map((type) => {
      const amountMinor = data?.fare?.prices.adult[type];
      return amountMinor
        ? `${formatPrice(amountMinor)}\u00A0${ticketStrings.typeNames[type].toLowerCase()}`
        : null;
    }),
  );
  if (priceText === "") return null;
  return (
    <IconLabel
      icon={Ticket}
      variant="caption"
      color="textSecondary"
      label={isPartial ? strings.itinerary.trainOnly(priceText) : priceText}
    />
  );
}
