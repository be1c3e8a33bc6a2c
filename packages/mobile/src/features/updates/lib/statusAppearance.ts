import type { Severity } from "@thonder/domain";
import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Info from "lucide-react-native/icons/info";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { Tone } from "@/theme";

import type { ServiceStatus } from "./getServiceStatus";

export const STATUS_APPEARANCES: Record<
  ServiceStatus | Severity,
  { tone: Tone; icon: LucideIcon }
> = {
  severe: { tone: "danger", icon: OctagonAlert },
  minor: { tone: "warning", icon: TriangleAlert },
  info: { tone: "primary", icon: Info },
  good: { tone: "success", icon: CircleCheck },
  unknown: { tone: "neutral", icon: CircleDashed },
};
