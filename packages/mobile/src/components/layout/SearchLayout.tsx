import type { ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

interface SearchLayoutProps {
  field: ReactNode;
  /** A list that scrolls itself, and replaces `children` while it is set. */
  results?: ReactNode;
  children: ReactNode;
}

/** A fixed search field above scrolling content. */
export function SearchLayout({ field, results, children }: SearchLayoutProps): ReactNode {
  return (
    <>
      <View style={styles.field}>{field}</View>
      {results || (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
