import { type ReactNode, type Ref, use } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetSurface } from "@/components/ui";
import { useIsInsideTabs } from "@/hooks/useIsInsideTabs";
import {
  createStyleHook,
  MAX_FIXED_FONT_SCALE,
  MaxFontScaleContext,
  spacing,
  useLayoutWidths,
} from "@/theme";

import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { ScreenOffsetContext } from "./ScreenOffsetContext";
import { useGoBack } from "./useGoBack";
import { useRefreshControl } from "./useRefreshControl";

interface ScreenProps extends Omit<ScreenHeaderProps, "onBack"> {
  showBack?: boolean;
  /** False when `children` scroll themselves; they then get no padding. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Enables pull to refresh; the indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Content of a panel that is fixed to the bottom edge. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  showBack,
  scrollable = true,
  scrollRef,
  onRefresh,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { sideWidth } = useLayoutWidths();
  const topOffset = use(ScreenOffsetContext);
  const isAboveTabBar = useIsInsideTabs();
  const bottomPadding = { paddingBottom: spacing.lg + (isAboveTabBar ? 0 : insets.bottom) };
  const refreshControl = useRefreshControl(onRefresh);

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset}
      style={[styles.screen, { paddingHorizontal: sideWidth }]}
    >
      <ScreenHeader {...headerProps} onBack={showBack ? goBack : undefined} />
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          // A keyboard can then scroll content that has no control, such as a skeleton.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <SheetSurface style={bottomPadding}>
          <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </SheetSurface>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
