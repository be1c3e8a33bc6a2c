import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { Banner } from "@/components/ui";
import { createStyleHook, spacing } from "@/theme";

import { strings } from "./strings";

interface LayoutErrorFrameProps {
  onRetry: () => void;
  children: ReactNode;
}

/** Replaces a navigator that threw with the one screen that must stay available. */
export function LayoutErrorFrame({ onRetry, children }: LayoutErrorFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {children}
      <SafeAreaView edges={["bottom"]} style={styles.notice}>
        <Banner
          tone="warning"
          message={strings.layoutError}
          action={{ label: strings.screenError.retryLabel, onPress: onRetry }}
        />
      </SafeAreaView>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  notice: { padding: spacing.lg, backgroundColor: colors.background },
}));
