import ArrowUp from "lucide-react-native/icons/arrow-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { describePlace } from "@/components/places";
import { Card, Column, Icon, IconButton, TitleBlock } from "@/components/ui";
import { joinDetails } from "@/lib/format";
import { type Favourite, moveFavourite } from "@/store/favouritesStore";
import { MIN_TARGET_SIZE, spacing, useIsTextLarge } from "@/theme";

import { removeFavouriteWithUndo } from "../lib/removeFavouriteWithUndo";
import { strings } from "../strings";

const MOVE_ACTIONS = [
  { name: "moveUp", label: strings.moveUp },
  { name: "moveDown", label: strings.moveDown },
];

interface EditableFavouriteRowProps {
  favourite: Favourite;
  index: number;
  favouriteCount: number;
}

export function EditableFavouriteRow({
  favourite,
  index,
  favouriteCount,
}: EditableFavouriteRowProps): ReactNode {
  const isStacked = useIsTextLarge();
  const startDrag = useReorderableDrag();
  const { placeId, place } = favourite;
  const description = describePlace(place);
  return (
    <Card testID="editable-favourite" style={[styles.card, isStacked && styles.stackedCard]}>
      <Pressable
        testID="drag-handle"
        aria-hidden
        tabIndex={-1}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="textSecondary" />
      </Pressable>
      <Column
        fill
        accessible
        role="group"
        aria-label={joinDetails(
          [place.name, description, strings.position(index, favouriteCount)],
          ", ",
        )}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveFavourite(placeId, nativeEvent.actionName === "moveUp" ? index - 1 : index + 1)
        }
        style={styles.details}
      >
        <TitleBlock title={place.name} subtitle={description} />
      </Column>
      <View style={[styles.buttonRow, isStacked && styles.stackedButtonRow]}>
        <IconButton
          icon={ArrowUp}
          label={strings.moveStopUp(place.name)}
          variant="plain"
          disabled={index === 0}
          onPress={() => moveFavourite(placeId, index - 1)}
        />
        <IconButton
          icon={Trash}
          label={strings.removeStop(place.name)}
          variant="plain"
          color="danger"
          onPress={() => removeFavouriteWithUndo(favourite)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: spacing.xs,
    marginVertical: spacing.xs,
    marginHorizontal: spacing.lg,
  },
  handle: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TARGET_SIZE,
  },
  stackedCard: { flexWrap: "wrap" },
  buttonRow: { flexDirection: "row" },
  stackedButtonRow: { width: "100%", justifyContent: "flex-end" },
  details: { paddingVertical: spacing.sm, userSelect: "none" },
});
