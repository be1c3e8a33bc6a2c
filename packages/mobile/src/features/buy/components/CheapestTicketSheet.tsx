import {
  formatPrice,
  rankTicketOptions,
  type TicketPrices,
  type TicketType,
} from "@thonder/domain";
import { Fragment, type ReactNode } from "react";

import { BottomSheet, Column, Divider, ListRow, Text } from "@/components/ui";
import { formatCount, joinDetails } from "@/lib/format";
import { ticketStrings } from "@/lib/ticketStrings";

import { DAILY_TRIP_COUNTS_BY_PLAN, TRAVEL_PLANS, type TravelPlan } from "../lib/travelPlans";
import { strings } from "../strings";

interface CheapestTicketSheetProps {
  prices: TicketPrices;
  onSelect: (plan: TravelPlan, cheapestType: TicketType) => void;
  onClose: () => void;
}

export function CheapestTicketSheet({
  prices,
  onSelect,
  onClose,
}: CheapestTicketSheetProps): ReactNode {
  function renderPlan(plan: TravelPlan): ReactNode {
    const options = rankTicketOptions(prices, DAILY_TRIP_COUNTS_BY_PLAN[plan]);
    if (options.length === 0) return null;
    const [cheapest, nextCheapest = cheapest] = options;
    const savingMinor = nextCheapest.totalMinor - cheapest.totalMinor;
    return (
      <Fragment key={plan}>
        <Divider />
        <ListRow
          title={strings.advice.plans[plan]}
          subtitle={joinDetails([
            formatCount(cheapest.ticketCount, ticketStrings.typeNames[cheapest.type].toLowerCase()),
            savingMinor > 0 && strings.advice.saving(formatPrice(savingMinor)),
          ])}
          trailing={
            <Text variant="heading" tabular>
              {formatPrice(cheapest.totalMinor)}
            </Text>
          }
          onPress={() => onSelect(plan, cheapest.type)}
        />
      </Fragment>
    );
  }

  return (
    <BottomSheet title={strings.advice.question} onClose={onClose}>
      <Text color="textSecondary">{strings.advice.prompt}</Text>
      <Column>{TRAVEL_PLANS.map(renderPlan)}</Column>
    </BottomSheet>
  );
}
