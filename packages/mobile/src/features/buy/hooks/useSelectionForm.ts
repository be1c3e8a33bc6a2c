import { zodResolver } from "@hookform/resolvers/zod";
import {
  findSelectionError,
  getRegionalDate,
  type TicketSelection,
  ticketSelectionSchema,
} from "@thonder/domain";
import { useEffect } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";

import { useNow } from "@/hooks/useNow";

import { strings } from "../strings";

function createFormSchema(nowMs: number): typeof ticketSelectionSchema {
  return ticketSelectionSchema.superRefine((selection, context) => {
    const errorCode = findSelectionError(selection, nowMs);
    if (errorCode === null) return;
    const field = errorCode === "same_station" ? "destStationId" : "travelDate";
    context.addIssue({
      code: "custom",
      path: [field],
      message: strings.selectionErrors[errorCode],
    });
  });
}

export type SelectionForm = UseFormReturn<TicketSelection>;

/** `selection` is null while the form is incomplete or invalid. */
export function useSelectionForm(defaultValues: TicketSelection): {
  form: SelectionForm;
  selection: TicketSelection | null;
} {
  const nowMs = useNow();
  const formSchema = createFormSchema(nowMs);
  const form = useForm({ defaultValues, mode: "onChange", resolver: zodResolver(formSchema) });
  const values = useWatch({ control: form.control });

  // A date becomes invalid at midnight without any edit.
  const { trigger } = form;
  const today = getRegionalDate(nowMs);
  useEffect(() => {
    void trigger("travelDate");
  }, [today, trigger]);

  return { form, selection: formSchema.safeParse(values).data ?? null };
}
