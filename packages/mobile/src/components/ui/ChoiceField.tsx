import type { ReactNode } from "react";

import { Column } from "./Column";
import { RadioChips, type RadioChipsProps } from "./RadioChips";
import { TitleBlock } from "./TitleBlock";

/** A titled group of radio chips. */
export function ChoiceField<Value extends string | number>({
  hint,
  ...chipsProps
}: RadioChipsProps<Value> & { hint?: string }): ReactNode {
  return (
    <Column gap="md">
      <TitleBlock title={chipsProps.label} subtitle={hint} />
      <RadioChips {...chipsProps} fill={chipsProps.options.length > 1} />
    </Column>
  );
}
