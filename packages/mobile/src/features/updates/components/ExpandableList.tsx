import { type ReactNode, useState } from "react";

import { Expander, ListCard, Row } from "@/components/ui";

import { strings } from "../strings";

const COLLAPSED_ROW_COUNT = 6;

export function ExpandableList({ rows }: { rows: ReactNode[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = rows.length - COLLAPSED_ROW_COUNT;
  return (
    <>
      <ListCard>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</ListCard>
      {hiddenCount > 0 && (
        <Row justify="center">
          <Expander
            label={isExpanded ? strings.showFewer : strings.showMore(hiddenCount)}
            expanded={isExpanded}
            onChange={setIsExpanded}
          />
        </Row>
      )}
    </>
  );
}
