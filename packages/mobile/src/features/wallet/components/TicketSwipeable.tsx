import { type ReactNode, useState } from "react";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Text, Touchable } from "@/components/ui";
import { createStyleHook, radius, spacing } from "@/theme";

import { removeTicket } from "../lib/removeTicket";
import { isRemovable, type WalletItem } from "../lib/walletItem";
import { strings } from "../strings";

/** A row that cannot move closes before the release of the swipe arrives as a press. */
const PRESS_SUPPRESSION_MS = 100;

interface TicketSwipeableProps {
  item: WalletItem;
  onPress: () => void;
  /** Receives a press handler that ignores the release that ends a swipe. */
  children: (onPress: () => void) => ReactNode;
}

/** Reveals Remove on a finished ticket. On any other ticket a swipe does nothing. */
export function TicketSwipeable({ item, onPress, children }: TicketSwipeableProps): ReactNode {
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);

  function renderRemoveAction(): ReactNode {
    return (
      <Touchable
        aria-hidden={!isSwiped}
        tabIndex={isSwiped ? 0 : -1}
        onPress={() => removeTicket(item.id)}
        style={styles.action}
      >
        <Text variant="bodyStrong" color="card">
          {strings.remove}
        </Text>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootLeft={false}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={isRemovable(item) ? renderRemoveAction : undefined}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setTimeout(() => setIsSwiped(false), PRESS_SUPPRESSION_MS)}
    >
      {children(() => isSwiped || onPress())}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { overflow: "visible" },
  action: {
    justifyContent: "center",
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
}));
