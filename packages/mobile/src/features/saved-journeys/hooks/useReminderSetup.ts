import type { Itinerary, LeaveReminder, PlanRequest } from "@thonder/domain";
import { useState } from "react";

import { useNotificationPermission } from "@/components/notifications";
import { formatTimeWithDay, joinDetails } from "@/lib/format";
import { useServices } from "@/services/ServicesContext";
import { getNowMs } from "@/store/clockStore";
import {
  markExactAlarmsRequested,
  updateSavedJourney,
  useSavedJourney,
  useSavedJourneysStore,
} from "@/store/savedJourneysStore";
import { showToast } from "@/store/toastStore";

import { pinJourney } from "../lib/pinJourney";
import { reminderStrings as strings } from "../strings";

interface ReminderSetup {
  /** `blocked`: notifications were refused. `exactAlarms`: the Android question is open. */
  step: "idle" | "blocked" | "exactAlarms";
  startSetup: () => Promise<void>;
  answerExactAlarms: (isAccepted: boolean) => Promise<void>;
}

/** Pins the journey, asks for the permissions that a reminder needs, and then records it. */
export function useReminderSetup(
  request: PlanRequest,
  itinerary: Itinerary,
  { remindAtMs, collectionMinutes }: LeaveReminder,
): ReminderSetup {
  const { requestExactAlarms } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const isSaved = useSavedJourney(itinerary.id) !== undefined;
  const hasRequestedExactAlarms = useSavedJourneysStore((state) => state.hasRequestedExactAlarms);
  const [step, setStep] = useState<ReminderSetup["step"]>("idle");

  function recordReminder(): void {
    setStep("idle");
    updateSavedJourney(itinerary.id, { remindAtMs });
    const allowance = collectionMinutes > 0 && strings.collectionAllowance(collectionMinutes);
    showToast({
      message: joinDetails(
        [strings.setToast(formatTimeWithDay(remindAtMs, getNowMs())), allowance],
        " ",
      ),
    });
  }

  async function startSetup(): Promise<void> {
    if (!isSaved && !(await pinJourney(request, itinerary))) return;
    if (!(await requestPermission())) setStep("blocked");
    else if (requestExactAlarms && !hasRequestedExactAlarms) setStep("exactAlarms");
    else recordReminder();
  }

  async function answerExactAlarms(isAccepted: boolean): Promise<void> {
    // An alarm is exact only if the permission precedes it. Without the setting it is still set.
    if (isAccepted) await requestExactAlarms?.().then(markExactAlarmsRequested, () => undefined);
    recordReminder();
  }

  return {
    step: step === "blocked" && permission === "granted" ? "idle" : step,
    startSetup,
    answerExactAlarms,
  };
}
