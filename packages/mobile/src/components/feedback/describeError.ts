import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Hourglass from "lucide-react-native/icons/hourglass";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { RequestError, type RequestErrorKind } from "@/api/RequestError";

import { strings } from "./strings";

const ICON_BY_KIND: Record<RequestErrorKind, LucideIcon> = {
  offline: WifiOff,
  timeout: Hourglass,
  server: CloudAlert,
  invalidResponse: WifiOff,
  refused: CloudAlert,
};

export function describeError(error: unknown): {
  icon: LucideIcon;
  title: string;
  message: string;
} {
  const { kind = "server", code } = error instanceof RequestError ? error : {};
  if (code === "rate_limited") return { icon: Hourglass, ...strings.rateLimited };
  return { icon: ICON_BY_KIND[kind], ...strings.errors[kind] };
}
