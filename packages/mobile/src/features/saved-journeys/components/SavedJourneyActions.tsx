import { getLeaveReminder, type Itinerary, type PlanRequest, toEpochMs } from "@thonder/domain";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button, Row } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useSavedJourney } from "@/store/savedJourneysStore";
import { showToast } from "@/store/toastStore";
import { useWalletTickets } from "@/store/wallet";

import { pinJourney, unpinJourney } from "../lib/pinJourney";
import { strings } from "../strings";
import { ReminderButton } from "./ReminderButton";

/** Offers each action only while it can still help: a pin until arrival, a reminder until it is due. */
export function SavedJourneyActions({
  request,
  itinerary,
}: {
  request: PlanRequest;
  itinerary: Itinerary;
}): ReactNode {
  const nowMs = useNow();
  const journey = useSavedJourney(itinerary.id);
  const reminder = getLeaveReminder(itinerary, useWalletTickets());
  if (!reminder || (!journey && toEpochMs(itinerary.arriveAt) <= nowMs)) return null;

  async function pinWithToast(): Promise<void> {
    if (await pinJourney(request, itinerary)) showToast({ message: strings.pinnedToast });
  }

  return (
    <Row wrap align="stretch" style={styles.row}>
      <Button
        label={journey ? strings.unpin : strings.pin}
        icon={journey ? PinOff : Pin}
        variant={journey ? "outline" : "secondary"}
        size="small"
        onPress={() => (journey ? unpinJourney(journey) : pinWithToast())}
        style={styles.button}
      />
      {reminder.remindAtMs > nowMs && (
        <ReminderButton request={request} itinerary={itinerary} reminder={reminder} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { width: "100%" }, button: { flexGrow: 1 } });
