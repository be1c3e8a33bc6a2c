import { findCoveringTicket, getRegionalDate, type Itinerary, type RailRun } from "@thonder/domain";
import { useRouter } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button, Caption, Column, Row } from "@/components/ui";
import { getBuyHref, getTicketHref } from "@/lib/ticketLink";
import { useWalletTickets } from "@/store/wallet";

import { useFare } from "../hooks/useFares";
import { useRailRuns } from "../hooks/useRailRuns";
import { strings } from "../strings";
import { RailFare } from "./RailFare";

function RunActions({ run, notSoldNote }: { run: RailRun; notSoldNote: ReactNode }): ReactNode {
  const router = useRouter();
  const ticket = findCoveringTicket(useWalletTickets(), run);
  const hasNoFare = useFare(run).data?.fare === null;
  if (hasNoFare && !ticket) return notSoldNote;

  const { originStationId, destStationId, depart } = run;
  return (
    <Column gap="sm">
      <RailFare run={run} />
      <Row wrap>
        {ticket && (
          <Button
            label={strings.itinerary.showTicket}
            icon={QrCode}
            size="small"
            style={styles.button}
            onPress={() => router.push(getTicketHref(ticket.id))}
          />
        )}
        <Button
          label={strings.itinerary.buy}
          icon={Ticket}
          size="small"
          variant={ticket ? "secondary" : "primary"}
          style={styles.button}
          onPress={() =>
            router.push(
              getBuyHref({ originStationId, destStationId, travelDate: getRegionalDate(depart) }),
            )
          }
        />
      </Row>
    </Column>
  );
}

/** Offers one ticket on the first train of each run, and explains a train that has no fare. */
export function LegTicketActions({
  itinerary,
  legIndex,
}: {
  itinerary: Itinerary;
  legIndex: number;
}): ReactNode {
  const { runs, isSold } = useRailRuns(itinerary);
  const leg = itinerary.legs[legIndex];
  if (leg.mode !== "rail") return null;

  const notSoldNote = (
    <Caption>
      {leg.serviceType === "crossBorderRail"
        ? strings.itinerary.crossBorder
        : strings.itinerary.notSold}
    </Caption>
  );
  if (isSold && !isSold(leg)) return notSoldNote;
  const run = runs.find(({ firstLegIndex }) => firstLegIndex === legIndex);
  return run && <RunActions run={run} notSoldNote={notSoldNote} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
