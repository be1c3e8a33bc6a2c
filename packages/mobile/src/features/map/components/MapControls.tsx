import { type Position, REGION_CENTRE } from "@thonder/domain";
import List from "lucide-react-native/icons/list";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui";
import { requestLocation, useLocationStore } from "@/store/locationStore";
import { showToast } from "@/store/toastStore";
import { createStyleHook, radius, spacing } from "@/theme";

import { strings } from "../strings";

interface MapControlsProps {
  onList: () => void;
  onDropPin: () => void;
  onLocate: (position: Position) => void;
}

/** The list and the pin are the button equivalents of pressing a marker and of a long press. */
export function MapControls({ onList, onDropPin, onLocate }: MapControlsProps): ReactNode {
  const styles = useStyles();
  const isLocationDenied = useLocationStore(({ status }) => status === "denied");

  const locateDevice = async (): Promise<void> => {
    const { status, position } = await requestLocation();
    if (position) return onLocate(position);
    if (status === "outsideRegion") onLocate(REGION_CENTRE);
    showToast({
      message:
        strings.location[
          status === "denied" || status === "outsideRegion" ? status : "unavailable"
        ],
    });
  };

  return (
    <View style={styles.controls}>
      <IconButton variant="plain" icon={List} label={strings.controls.list} onPress={onList} />
      <IconButton variant="plain" icon={MapPin} label={strings.controls.pin} onPress={onDropPin} />
      {!isLocationDenied && (
        <IconButton
          variant="plain"
          icon={LocateFixed}
          color="primary"
          label={strings.controls.locate}
          onPress={() => void locateDevice()}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, overlayShadow }) => ({
  controls: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: overlayShadow,
  },
}));
