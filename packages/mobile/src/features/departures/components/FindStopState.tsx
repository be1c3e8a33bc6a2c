import { useRouter } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/feedback";

import { strings } from "../strings";

/** An empty state whose next step is the stop search. */
export function FindStopState(props: {
  icon: LucideIcon;
  title: string;
  message: string;
}): ReactNode {
  const router = useRouter();
  return (
    <EmptyState
      {...props}
      action={{ label: strings.findStop, onPress: () => router.dismissTo("/departures") }}
    />
  );
}
