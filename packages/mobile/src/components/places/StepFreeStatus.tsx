import Accessibility from "lucide-react-native/icons/accessibility";
import type { ReactNode } from "react";

import { IconLabel } from "@/components/ui";

import { describeStepFreeAccess } from "./describePlace";

export function StepFreeStatus({ stepFree }: { stepFree: boolean | null }): ReactNode {
  const knownColor = stepFree ? "success" : "warning";
  const color = stepFree === null ? "textSecondary" : knownColor;
  return <IconLabel icon={Accessibility} color={color} label={describeStepFreeAccess(stepFree)} />;
}
