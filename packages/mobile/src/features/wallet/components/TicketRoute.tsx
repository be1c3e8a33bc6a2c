import type { PricedSelection } from "@thonder/domain";
import type { ReactNode } from "react";

import { Text } from "@/components/ui";
import { ticketStrings } from "@/lib/ticketStrings";

/** Above this scale, "Magheramorne" is wider than a card on a 320 px display. */
const MAX_ROUTE_FONT_SCALE = 1.45;

interface TicketRouteProps {
  route: Pick<PricedSelection, "origin" | "destination">;
  color?: "onPrimary";
  align?: "center";
}

export function TicketRoute({ route, ...textProps }: TicketRouteProps): ReactNode {
  return (
    <Text variant="title" maxFontSizeMultiplier={MAX_ROUTE_FONT_SCALE} {...textProps}>
      {ticketStrings.route(route, "\n")}
    </Text>
  );
}
