import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

import type { AppServices } from "@/services/AppServices";

/** Android 14 is the first version that does not grant `SCHEDULE_EXACT_ALARM` at installation. */
const FIRST_DENYING_API_LEVEL = 34;

async function openExactAlarmSetting(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export const requestExactAlarms: AppServices["requestExactAlarms"] =
  Platform.OS === "android" && Platform.Version >= FIRST_DENYING_API_LEVEL
    ? openExactAlarmSetting
    : null;
