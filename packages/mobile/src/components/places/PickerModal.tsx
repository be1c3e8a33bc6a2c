import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { SampleLabelFrame } from "@/components/feedback";
import { ScreenHeader } from "@/components/layout";
import { Column, ModalLayer } from "@/components/ui";
import { createStyleHook, useLayoutWidths } from "@/theme";

interface PickerModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The full-screen frame of a search that returns one choice. */
export function PickerModal({ title, onClose, children }: PickerModalProps): ReactNode {
  const styles = useStyles();
  const { sideWidth } = useLayoutWidths();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <SafeAreaView edges={["bottom"]} style={styles.picker}>
        <SampleLabelFrame>
          <Column fill style={{ paddingHorizontal: sideWidth }}>
            <ScreenHeader title={title} onBack={onClose} />
            {children}
          </Column>
        </SampleLabelFrame>
      </SafeAreaView>
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  picker: { flex: 1, backgroundColor: colors.background },
}));
