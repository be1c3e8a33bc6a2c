import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";

import { Button } from "@/components/ui";

import { strings } from "./strings";

/** The button equivalent of pull to refresh. */
export function RefreshButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Button
      label={strings.refresh}
      icon={RefreshCw}
      variant="ghost"
      size="small"
      onPress={onPress}
    />
  );
}
