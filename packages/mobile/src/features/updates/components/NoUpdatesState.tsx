import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import ListFilter from "lucide-react-native/icons/list-filter";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/feedback";

import { strings } from "../strings";

interface NoUpdatesStateProps {
  hasInformation: boolean;
  /** Set when a filter hides disruptions. */
  onClearFilter?: () => void;
}

export function NoUpdatesState({ hasInformation, onClearFilter }: NoUpdatesStateProps): ReactNode {
  if (onClearFilter) {
    return (
      <EmptyState
        icon={ListFilter}
        title={strings.noMatchTitle}
        message={strings.noMatchMessage}
        action={{ label: strings.clearFilters, onPress: onClearFilter }}
      />
    );
  }
  return hasInformation ? (
    <EmptyState
      icon={CircleCheck}
      title={strings.noDisruptionsTitle}
      message={strings.noDisruptionsMessage}
    />
  ) : (
    <EmptyState
      icon={CircleDashed}
      title={strings.noInformationTitle}
      message={strings.noInformationMessage}
    />
  );
}
