import {
  formatRegionalTime,
  type Itinerary,
  type LeaveReminder,
  type PlanRequest,
} from "@thonder/domain";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { NotificationsBlockedBanner } from "@/components/notifications";
import { Button, Dialog } from "@/components/ui";
import { updateSavedJourney, useSavedJourney } from "@/store/savedJourneysStore";
import { showToast } from "@/store/toastStore";

import { useReminderSetup } from "../hooks/useReminderSetup";
import { reminderStrings as strings } from "../strings";

interface ReminderButtonProps {
  request: PlanRequest;
  itinerary: Itinerary;
  reminder: LeaveReminder;
}

export function ReminderButton({ request, itinerary, reminder }: ReminderButtonProps): ReactNode {
  const remindAtMs = useSavedJourney(itinerary.id)?.remindAtMs ?? null;
  const { step, startSetup, answerExactAlarms } = useReminderSetup(request, itinerary, reminder);

  function cancelReminder(): void {
    updateSavedJourney(itinerary.id, { remindAtMs: null });
    showToast({ message: strings.cancelledToast });
  }

  const time = remindAtMs !== null && formatRegionalTime(remindAtMs);
  return (
    <>
      {time ? (
        <Button
          label={strings.reminderAt(time)}
          aria-label={strings.cancelLabel(time)}
          icon={BellRing}
          variant="outline"
          size="small"
          onPress={cancelReminder}
          style={styles.button}
        />
      ) : (
        <Button
          label={strings.remindMe}
          icon={Bell}
          variant="secondary"
          size="small"
          onPress={startSetup}
          style={styles.button}
        />
      )}
      {step === "blocked" && (
        <View style={styles.banner}>
          <NotificationsBlockedBanner />
        </View>
      )}
      {step === "exactAlarms" && (
        <Dialog
          title={strings.exactAlarmsTitle}
          message={strings.exactAlarmsMessage}
          confirmLabel={strings.exactAlarmsConfirm}
          cancelLabel={strings.exactAlarmsDecline}
          onConfirm={() => answerExactAlarms(true)}
          onCancel={() => answerExactAlarms(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, banner: { width: "100%" } });
