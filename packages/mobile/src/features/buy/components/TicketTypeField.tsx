import { TICKET_TYPES, type TicketPrices, type TicketType } from "@thonder/domain";
import { type ReactNode, useState } from "react";
import { useController, useWatch } from "react-hook-form";

import { Column, Section } from "@/components/ui";
import { ticketStrings } from "@/lib/ticketStrings";

import type { SelectionForm } from "../hooks/useSelectionForm";
import { describeSaving, describeValidity } from "../lib/describeTicketType";
import type { TravelPlan } from "../lib/travelPlans";
import { strings } from "../strings";
import { CheapestTicketSheet } from "./CheapestTicketSheet";
import { TicketTypeOption } from "./TicketTypeOption";

interface TicketTypeFieldProps {
  form: SelectionForm;
  prices: TicketPrices | undefined;
  isLoading: boolean;
}

export function TicketTypeField({
  form: { control },
  prices,
  isLoading,
}: TicketTypeFieldProps): ReactNode {
  const { field } = useController({ control, name: "type" });
  const travelDate = useWatch({ control, name: "travelDate" });
  const [plan, setPlan] = useState<TravelPlan | null>(null);
  const [isAdviceOpen, setIsAdviceOpen] = useState(false);

  function selectPlan(selectedPlan: TravelPlan, cheapestType: TicketType): void {
    setPlan(selectedPlan);
    setIsAdviceOpen(false);
    field.onChange(cheapestType);
  }

  return (
    <Section
      title={strings.ticketType}
      action={prices && { label: strings.advice.question, onPress: () => setIsAdviceOpen(true) }}
    >
      <Column role="radiogroup" aria-label={strings.ticketType} gap="sm">
        {TICKET_TYPES.map((type) => (
          <TicketTypeOption
            key={type}
            name={ticketStrings.typeNames[type]}
            description={describeValidity(type, travelDate)}
            saving={prices ? describeSaving(type, prices, plan) : null}
            amountMinor={prices?.[type]}
            isLoading={isLoading}
            isSelected={field.value === type}
            onSelect={() => field.onChange(type)}
          />
        ))}
      </Column>
      {isAdviceOpen && prices && (
        <CheapestTicketSheet
          prices={prices}
          onSelect={selectPlan}
          onClose={() => setIsAdviceOpen(false)}
        />
      )}
    </Section>
  );
}
