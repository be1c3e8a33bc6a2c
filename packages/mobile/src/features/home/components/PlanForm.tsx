import Accessibility from "lucide-react-native/icons/accessibility";
import type { ReactNode } from "react";

import { Banner, Button, Card, SwitchRow } from "@/components/ui";
import { useIsAccessiblePlanning } from "@/hooks/useIsAccessiblePlanning";
import { updatePlanDraft, usePlanDraftStore } from "@/store/planDraftStore";

import { strings } from "../strings";
import { DraftEndFields } from "./DraftEndFields";
import { ModeChips } from "./ModeChips";
import { ParkedCarField } from "./ParkedCarField";
import { TimeFields } from "./TimeFields";

export type PlaceField = "from" | "to" | "parkedAt";

interface PlanFormProps {
  isSubmitting: boolean;
  onEditPlace: (field: PlaceField) => void;
  onSubmit: () => void;
}

export function PlanForm({ isSubmitting, onEditPlace, onSubmit }: PlanFormProps): ReactNode {
  const error = usePlanDraftStore((draft) => draft.error);
  const isAccessible = useIsAccessiblePlanning();
  return (
    <Card>
      {error === "invalid_link" && <Banner tone="warning" message={strings.errors[error]} />}
      <DraftEndFields onEdit={onEditPlace} />
      <TimeFields />
      {error === "date_too_far" && <Banner tone="danger" message={strings.errors[error]} />}
      <ModeChips />
      <ParkedCarField onEdit={() => onEditPlace("parkedAt")} />
      <SwitchRow
        icon={Accessibility}
        title={strings.accessibility}
        subtitle={strings.accessibilityHint}
        value={isAccessible}
        onChange={(accessible) => updatePlanDraft({ accessible })}
      />
      <Button label={strings.plan} loading={isSubmitting} onPress={onSubmit} />
    </Card>
  );
}
