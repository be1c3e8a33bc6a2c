import { type Disruption, getDisruptionPath } from "@thonder/domain";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { LineBadge } from "@/components/transit";
import { Badge, Caption, Card, Column, Row, Text } from "@/components/ui";
import { joinDetails } from "@/lib/format";

import {
  describePeriod,
  listRemainingPeriods,
  listWholeOperators,
} from "../lib/describeDisruption";
import { STATUS_APPEARANCES } from "../lib/statusAppearance";
import { strings } from "../strings";

const MAX_BADGE_COUNT = 5;

interface DisruptionCardProps {
  disruption: Disruption;
  isUnread: boolean;
  nowMs: number;
}

export function DisruptionCard({ disruption, isUnread, nowMs }: DisruptionCardProps): ReactNode {
  const router = useRouter();
  const { id, title, severity, lineDetails } = disruption;
  const lines = lineDetails.slice(0, MAX_BADGE_COUNT);
  const otherScopes = [
    ...(lines.length < lineDetails.length
      ? [strings.moreLines(lineDetails.length - lines.length)]
      : []),
    ...listWholeOperators(disruption).map(strings.wholeOperator),
  ];
  const scopeText = [...lines.map(({ line }) => line), ...otherScopes].join(", ");
  const periodText = describePeriod(
    listRemainingPeriods(disruption, nowMs)[0] ?? disruption,
    nowMs,
  );
  const label = joinDetails(
    [
      isUnread && strings.unread,
      strings.statuses[severity],
      title,
      periodText,
      scopeText && strings.affects(scopeText),
    ],
    ". ",
  );
  return (
    <Card testID="disruption" aria-label={label} onPress={() => router.push(getDisruptionPath(id))}>
      <Column gap="sm">
        <Row wrap justify="space-between">
          <Badge label={strings.statuses[severity]} {...STATUS_APPEARANCES[severity]} />
          {isUnread && <Badge label={strings.unread} />}
        </Row>
        <Text variant="heading" numberOfLines={4}>
          {title}
        </Text>
        <Row wrap>
          {lines.map((line) => (
            <LineBadge key={line.lineId} line={line} />
          ))}
          {otherScopes.map((scope) => (
            <Badge key={scope} label={scope} tone="neutral" />
          ))}
          <Caption>{periodText}</Caption>
        </Row>
      </Column>
    </Card>
  );
}
