import type { Disruption } from "@thonder/domain";
import type { ReactNode } from "react";

import { Row } from "@/components/ui";
import { useUpdatesStore } from "@/store/updatesStore";

import { formatLineName } from "../lib/describeDisruption";
import { listDistinctLines } from "../lib/followedLines";
import type { UpdateFilter } from "../lib/listUpdateRows";
import { strings } from "../strings";
import { FilterChip } from "./FilterChip";

interface UpdateFiltersProps {
  disruptions: readonly Disruption[];
  filter: UpdateFilter;
  onChange: (filter: UpdateFilter) => void;
}

export function UpdateFilters({ disruptions, filter, onChange }: UpdateFiltersProps): ReactNode {
  const followedLines = useUpdatesStore((state) => state.followedLines);
  const operatorNames = [...new Set(disruptions.flatMap(({ operators }) => operators))].sort();
  const lines = listDistinctLines([
    ...followedLines,
    ...disruptions.flatMap(({ lineDetails }) => lineDetails),
  ]).filter(({ operator }) => !filter.operator || operator === filter.operator);
  return (
    <Row wrap>
      <FilterChip
        title={strings.operatorFilter}
        allLabel={strings.allOperators}
        options={operatorNames.map((name) => ({ value: name, label: name }))}
        value={filter.operator}
        onChange={(operator) => onChange({ operator })}
      />
      <FilterChip
        title={strings.lineFilter}
        allLabel={strings.allLines}
        options={lines.map((line) => ({ value: line.lineId, label: formatLineName(line) }))}
        value={filter.lineId}
        onChange={(lineId) => onChange({ operator: filter.operator, lineId })}
      />
    </Row>
  );
}
