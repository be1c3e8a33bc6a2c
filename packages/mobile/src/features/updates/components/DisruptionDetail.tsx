import { type Disruption, isDisruptionActive } from "@thonder/domain";
import { useRouter } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ExternalLink from "lucide-react-native/icons/external-link";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactNode, useEffect } from "react";

import { Badge, Button, Card, IconTile, ListRow, Row, Section, Text } from "@/components/ui";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { getStopHref } from "@/lib/departureLinks";
import { openWebPage } from "@/lib/openWebPage";

import { listWholeOperators } from "../lib/describeDisruption";
import { recordAlertIds } from "../lib/recordAlertIds";
import { STATUS_APPEARANCES } from "../lib/statusAppearance";
import { strings } from "../strings";
import { DisruptionValidity } from "./DisruptionValidity";
import { ExpandableList } from "./ExpandableList";
import { LineRow } from "./LineRow";

interface DisruptionDetailProps {
  disruption: Disruption;
  nowMs: number;
}

export function DisruptionDetail({ disruption, nowMs }: DisruptionDetailProps): ReactNode {
  const router = useRouter();
  const isScreenActive = useIsScreenActive();
  const { title, body, url, severity, lineDetails, stops } = disruption;

  useEffect(() => {
    if (isScreenActive) recordAlertIds("readAlertIds", [disruption]);
  }, [isScreenActive, disruption]);

  const lineRows = [
    ...listWholeOperators(disruption).map((operator) => (
      <ListRow key={operator} title={strings.wholeOperator(operator)} />
    )),
    ...lineDetails.map((line) => <LineRow key={line.lineId} line={line} />),
  ];
  const stopRows = stops.map(({ id, name }) => (
    <ListRow
      key={id}
      title={name}
      subtitle={strings.seeDepartures}
      leading={<IconTile icon={MapPin} />}
      onPress={() => router.push(getStopHref(id))}
    />
  ));

  return (
    <>
      <Card>
        <Row wrap>
          <Badge label={strings.statuses[severity]} {...STATUS_APPEARANCES[severity]} />
          {!isDisruptionActive(disruption, nowMs) && (
            <Badge label={strings.sections.upcoming} icon={CalendarClock} tone="neutral" />
          )}
        </Row>
        <Text selectable variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {body !== "" && body !== title && <Text selectable>{body}</Text>}
        {url !== null && (
          <Button
            label={strings.moreInformation}
            icon={ExternalLink}
            variant="secondary"
            size="small"
            onPress={() => openWebPage(url)}
          />
        )}
      </Card>
      <DisruptionValidity disruption={disruption} nowMs={nowMs} />
      {lineRows.length > 0 && (
        <Section title={strings.affectedLines}>
          <ExpandableList rows={lineRows} />
        </Section>
      )}
      {stopRows.length > 0 && (
        <Section title={strings.affectedStops}>
          <ExpandableList rows={stopRows} />
        </Section>
      )}
    </>
  );
}
