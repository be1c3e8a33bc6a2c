import Accessibility from "lucide-react-native/icons/accessibility";
import type { ReactNode } from "react";

import { Icon, Row, Text } from "@/components/ui";

import { describeStepFreeAccess } from "./describePlace";

export function StepFreeStatus({ stepFree }: { stepFree: boolean | null }): ReactNode {
  const knownColor = stepFree ? "success" : "warning";
  const color = stepFree === null ? "textSecondary" : knownColor;
  return (
    <Row gap="xs">
      <Icon icon={Accessibility} size={14} color={color} />
      <Text variant="small" color={color}>
        {describeStepFreeAccess(stepFree)}
      </Text>
    </Row>
  );
}
