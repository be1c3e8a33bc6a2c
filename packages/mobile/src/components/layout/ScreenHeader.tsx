import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, IconButton, Row, Text } from "@/components/ui";
import { spacing } from "@/theme";

import { strings } from "./strings";

const MAX_LARGE_TITLE_LENGTH = 26;

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, eyebrow, action, onBack }: ScreenHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const stackedVariant = title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title";
  return (
    <Row style={[styles.header, onBack && styles.withBack, { paddingTop: top + spacing.lg }]}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={strings.back} variant="plain" onPress={onBack} />
      )}
      <Column fill>
        {eyebrow ? (
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          variant={onBack ? stackedVariant : "display"}
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={1.5}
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
