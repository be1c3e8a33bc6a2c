import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button, Row } from "@/components/ui";
import type { JourneyEnd } from "@/lib/rides";

import { strings } from "../strings";

export function JourneyEndButtons({ onPress }: { onPress: (end: JourneyEnd) => void }): ReactNode {
  return (
    <Row wrap>
      <Button
        variant="secondary"
        label={strings.place.from}
        style={styles.button}
        onPress={() => onPress("from")}
      />
      <Button label={strings.place.to} style={styles.button} onPress={() => onPress("to")} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: "45%" } });
