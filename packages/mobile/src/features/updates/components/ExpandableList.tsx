import { type ComponentType, type PropsWithChildren, type ReactNode, useState } from "react";

import { Expander, ListCard, Row } from "@/components/ui";

import { strings } from "../strings";

interface ExpandableListProps {
  rows: ReactNode[];
  /** The number of rows above the expander. */
  collapsedCount?: number;
  formatHiddenCount?: (count: number) => string;
  Container?: ComponentType<PropsWithChildren>;
}

export function ExpandableList({
  rows,
  collapsedCount = 6,
  formatHiddenCount = strings.showMore,
  Container = ListCard,
}: ExpandableListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = rows.length - collapsedCount;
  return (
    <>
      <Container>{isExpanded ? rows : rows.slice(0, collapsedCount)}</Container>
      {hiddenCount > 0 && (
        <Row justify="center">
          <Expander
            label={isExpanded ? strings.showFewer : formatHiddenCount(hiddenCount)}
            expanded={isExpanded}
            onChange={setIsExpanded}
          />
        </Row>
      )}
    </>
  );
}
