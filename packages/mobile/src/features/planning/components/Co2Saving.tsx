import Leaf from "lucide-react-native/icons/leaf";
import type { ReactNode } from "react";

import { IconLabel } from "@/components/ui";

import { strings } from "../strings";

export function Co2Saving({ grams }: { grams: number }): ReactNode {
  const color = grams > 0 ? "success" : "textSecondary";
  return <IconLabel icon={Leaf} color={color} label={strings.co2Saved(grams)} />;
}
