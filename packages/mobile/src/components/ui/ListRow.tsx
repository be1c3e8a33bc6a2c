import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useIsTextLarge } from "@/theme";

import { Column } from "./Column";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { TitleBlock } from "./TitleBlock";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Pick<
  TouchableProps,
  "onLongPress" | "accessibilityActions" | "onAccessibilityAction" | "testID"
> {
  title: string;
  subtitle?: string;
  /** A decorative icon, whose space goes to the text when that is large. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; null shows nothing. */
  trailing?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
  /** The sentence that a screen reader announces for the whole row. */
  label?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  label,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isStacked = useIsTextLarge();
  const content = (
    <>
      {!isStacked && leading}
      <Column fill>
        <TitleBlock title={title} subtitle={subtitle} />
        {children}
        {isStacked && <Row>{trailing}</Row>}
      </Column>
      {!isStacked && trailing}
    </>
  );
  if (!onPress) {
    return (
      <View
        role="group"
        accessible={label !== undefined}
        aria-label={label}
        testID={touchableProps.testID}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable {...touchableProps} aria-label={label} onPress={onPress} style={styles.row}>
      {content}
      {trailing === undefined && !isStacked && (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
});
