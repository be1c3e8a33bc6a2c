import { addCalendarDays, getRegionalDate, resolveRegionalTime } from "@thonder/domain";
import { getFirestore } from "firebase-admin/firestore";

import { getEmulatorApp } from "../../dev/emulators/getEmulatorApp";
import { AdjustableClock } from "../../dev/functions/AdjustableClock";

const WEDNESDAY = 3;

export const firestore = getFirestore(getEmulatorApp());
export const serverClock = new AdjustableClock(firestore);

/**
 * Moves the server clock to 08:00 on the next Wednesday and returns that time. Feeds, quotes and
 * caches of earlier tests have expired by then, and the timetable is the same in every test.
 */
export async function advanceToNextTestDay() {
  const today = getRegionalDate(await serverClock.getNowMs());
  const dayCount = ((WEDNESDAY - new Date(today).getUTCDay() + 6) % 7) + 1;
  const startMs = resolveRegionalTime(addCalendarDays(today, dayCount), "08:00");
  await serverClock.setNowMs(startMs);
  return startMs;
}
