import type { LucideIcon } from "lucide-react-native";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CircleDot from "lucide-react-native/icons/circle-dot";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Caption, Column, Divider, Icon, IconButton, Row, Text, Touchable } from "@/components/ui";
import { spacing, useIsTextLarge } from "@/theme";

import { strings } from "./strings";

interface JourneyEnd {
  /** Undefined shows a placeholder. */
  name: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  /** Draws the name and icon in the primary colour. */
  highlighted?: boolean;
  error?: string;
  onPress: () => void;
}

interface JourneyEndFieldsProps {
  from: JourneyEnd;
  to: JourneyEnd;
  onSwap: () => void;
}

function JourneyEndField({
  field,
  name,
  placeholder,
  icon,
  highlighted,
  error,
  onPress,
}: JourneyEnd & { field: "from" | "to" }): ReactNode {
  const isTextLarge = useIsTextLarge();
  const color = highlighted ? "primary" : "text";
  const valueText = name ?? placeholder ?? strings[`${field}Placeholder`];
  return (
    <>
      <Touchable
        aria-label={`${strings[field]}: ${valueText}`}
        onPress={() => onPress()}
        style={styles.field}
      >
        {!isTextLarge && (
          <Icon
            icon={icon ?? (field === "from" ? CircleDot : MapPin)}
            color={error ? "danger" : color}
          />
        )}
        <Column fill>
          <Caption>{strings[field]}</Caption>
          <Text variant="bodyStrong" color={name ? color : "textSecondary"}>
            {valueText}
          </Text>
        </Column>
      </Touchable>
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </>
  );
}

export function JourneyEndFields({ from, to, onSwap }: JourneyEndFieldsProps): ReactNode {
  const isStacked = useIsTextLarge();
  const swapButton = (
    <IconButton icon={ArrowUpDown} variant="sunken" label={strings.swap} onPress={onSwap} />
  );
  return (
    <Row>
      <Column fill gap={isStacked ? "none" : "sm"}>
        <JourneyEndField field="from" {...from} />
        <Row>
          <Column fill>
            <Divider />
          </Column>
          {isStacked && swapButton}
        </Row>
        <JourneyEndField field="to" {...to} />
      </Column>
      {!isStacked && swapButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  error: { marginLeft: spacing.xxl },
});
