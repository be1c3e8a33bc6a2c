import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, IconButton, Row, Text } from "@/components/ui";
import { MAX_COLUMN_WIDTH, MAX_FIXED_FONT_SCALE, spacing, type TextVariant } from "@/theme";

import { strings } from "./strings";

/** The mean for `title` text. */
const TITLE_CHARACTER_WIDTH = 11;
/** A header button with its gap and margin. */
const BUTTON_WIDTH = 66;

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
  onBack?: () => void;
}

/** A long title gets smaller, since the header does not scroll and a place name is never cut off. */
function getTitleVariant(title: string, width: number): TextVariant {
  const lineCount = (title.length * TITLE_CHARACTER_WIDTH) / width;
  if (lineCount <= 1) return "title";
  return lineCount <= 3 ? "heading" : "label";
}

export function ScreenHeader({ title, eyebrow, action, onBack }: ScreenHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const titleWidth =
    Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - BUTTON_WIDTH * (action ? 2 : 1);

  return (
    <Row style={[styles.header, onBack && styles.withBack, { paddingTop: top + spacing.lg }]}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={strings.back} variant="plain" onPress={onBack} />
      )}
      <Column fill>
        {eyebrow ? (
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          variant={onBack ? getTitleVariant(title, titleWidth) : "display"}
          role="heading"

          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: spacing.lg, paddingBottom: spacing.sm },
  withBack: { paddingLeft: spacing.sm },
});
