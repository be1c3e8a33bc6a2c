import type { TransitMode } from "@thonder/domain";
import type { ReactNode } from "react";

import { RadioChips } from "@/components/ui";

import { strings } from "../strings";

interface ModeFilterProps {
  modes: TransitMode[];
  /** Null stands for all modes. */
  value: TransitMode | null;
  onChange: (mode: TransitMode | null) => void;
}

export function ModeFilter({ modes, value, onChange }: ModeFilterProps): ReactNode {
  const options = [null, ...modes].map((mode) => ({
    value: mode,
    label: mode ? strings.modes[mode] : strings.allModes,
  }));
  return (
    <RadioChips label={strings.modeFilter} options={options} value={value} onChange={onChange} />
  );
}
