import Bell from "lucide-react-native/icons/bell";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";

import { Caption, Card, Column, IconTile, Row, Section, Text } from "@/components/ui";

import { strings } from "../strings";

const TOPICS = [
  { icon: ShieldCheck, ...strings.privacyTopics.device },
  { icon: MapPin, ...strings.privacyTopics.location },
  { icon: Ticket, ...strings.privacyTopics.tickets },
  { icon: Bell, ...strings.privacyTopics.alerts },
];

export function PrivacySection(): ReactNode {
  return (
    <Section title={strings.privacy}>
      <Card>
        <Column gap="lg">
          {TOPICS.map(({ icon, title, text }) => (
            <Row key={title} accessible gap="md" align="flex-start">
              <IconTile icon={icon} />
              <Column fill>
                <Text variant="bodyStrong">{title}</Text>
                <Caption>{text}</Caption>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Section>
  );
}
