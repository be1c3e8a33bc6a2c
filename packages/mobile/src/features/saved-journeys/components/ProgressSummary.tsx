import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Caption, Column, Row, Text } from "@/components/ui";

import type { ProgressDescription } from "../lib/describeProgress";

export function ProgressSummary({
  headline,
  detail,
  arrival,
}: ProgressDescription & { arrival?: string }): ReactNode {
  return (
    <Column>
      <Row wrap align="baseline" justify="space-between" style={styles.headline}>
        <Text variant="numeral">{headline}</Text>
        {arrival ? <Text variant="label">{arrival}</Text> : null}
      </Row>
      {detail !== "" && <Caption>{detail}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({ headline: { rowGap: 0 } });
