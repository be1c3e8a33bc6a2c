import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";

import type { RequestError } from "@/api/RequestError";
import { EmptyState, ErrorState } from "@/components/feedback";
import type { PlanSearch } from "@/lib/planLink";

import { useEditSearch } from "../hooks/useEditSearch";
import { noJourneyStrings } from "../strings";

const REFUSAL_BY_CODE = new Map(Object.entries(noJourneyStrings.refusals));

interface PlanErrorStateProps {
  search: PlanSearch;
  error: RequestError;
  onRetry: () => void;
}

export function PlanErrorState({ search, error, onRetry }: PlanErrorStateProps): ReactNode {
  const editSearch = useEditSearch(search);
  const refusal = REFUSAL_BY_CODE.get(error.code ?? "");
  if (!refusal) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={CircleAlert}
      {...refusal}
      action={{ label: noJourneyStrings.changeSearch, onPress: editSearch }}
    />
  );
}
