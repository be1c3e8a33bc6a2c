import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, IconButton, Row, Text } from "@/components/ui";
import {
  MAX_FIXED_FONT_SCALE,
  MaxFontScaleContext,
  spacing,
  type TextVariant,
  useFontScale,
  useLayoutWidths,
} from "@/theme";

import { strings } from "./strings";

/** The mean for `title` text. */
const TITLE_CHARACTER_WIDTH = 11;
/** A header button with its gap and margin. */
const BUTTON_WIDTH = 66;
/** Holds two long stop names; only the name of a business can exceed it. */
const MAX_TITLE_LINE_COUNT = 6;

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
  onBack?: () => void;
}

/** A long title gets smaller, since the header does not scroll. */
function getTitleVariant(title: string, width: number): TextVariant {
  const lineCount = (title.length * TITLE_CHARACTER_WIDTH) / width;
  if (lineCount <= 1) return "title";
  return lineCount <= 3 ? "heading" : "label";
}

export function ScreenHeader({ title, eyebrow, action, onBack }: ScreenHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const fontScale = Math.min(useFontScale(), MAX_FIXED_FONT_SCALE);
  const titleWidth = useLayoutWidths().columnWidth - BUTTON_WIDTH * (action ? 2 : 1);

  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      <Row
        align="flex-start"
        style={[styles.header, onBack && styles.withBack, { paddingTop: top + spacing.lg }]}
      >
        {onBack && (
          <Column style={styles.cell}>
            <IconButton icon={ChevronLeft} label={strings.back} variant="plain" onPress={onBack} />
          </Column>
        )}
        <Column fill style={styles.cell}>
          {eyebrow ? (
            <Text variant="label" color="textSecondary">
              {eyebrow}
            </Text>
          ) : null}
          <Text
            variant={onBack ? getTitleVariant(title, titleWidth / fontScale) : "display"}
            role="heading"
            numberOfLines={MAX_TITLE_LINE_COUNT}
          >
            {title}
          </Text>
        </Column>
        {action ? <Column style={styles.cell}>{action}</Column> : null}
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: spacing.lg, paddingBottom: spacing.sm },
  // The controls stay at the top when the title wraps.
  cell: { minHeight: 48, justifyContent: "center" },
  withBack: { paddingLeft: spacing.sm },
});
