import type { ReactNode } from "react";

import { Card, Column, Row, Skeleton } from "@/components/ui";

import { strings } from "../strings";

const CARD_COUNT = 4;

export function ResultsSkeleton(): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label={strings.loading} gap="md">
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Row justify="space-between">
            <Skeleton width="48%" height={26} />
            <Skeleton width="18%" height={26} />
          </Row>
          <Skeleton width="62%" height={24} />
          <Skeleton width="40%" />
        </Card>
      ))}
    </Column>
  );
}
