import type { ReactNode } from "react";

import { useNetwork } from "@/api/useNetwork";
import { Card, Section, Text } from "@/components/ui";

import { strings } from "../strings";

export function DataSourcesSection(): ReactNode {
  const attributions = useNetwork().data?.attributions ?? [];
  if (attributions.length === 0) return null;
  return (
    <Section title={strings.dataSources}>
      <Card>
        {attributions.map((attribution) => (
          <Text key={attribution} variant="caption" color="textSecondary">
            {attribution}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
