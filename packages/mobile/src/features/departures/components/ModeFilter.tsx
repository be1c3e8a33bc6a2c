import type { TransitMode } from "@thonder/domain";
import type { ReactNode } from "react";

import { Chip, Row } from "@/components/ui";

import { strings } from "../strings";

interface ModeFilterProps {
  modes: TransitMode[];
  /** Null stands for all modes. */
  value: TransitMode | null;
  onChange: (mode: TransitMode | null) => void;
}

export function ModeFilter({ modes, value, onChange }: ModeFilterProps): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={strings.modeFilter}>
      {[null, ...modes].map((mode) => (
        <Chip
          key={mode ?? "all"}
          role="radio"
          label={mode ? strings.modes[mode] : strings.allModes}
          selected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </Row>
  );
}
