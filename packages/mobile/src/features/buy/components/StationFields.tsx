import type { FareStation, StationPair } from "@thonder/domain";
import TrainFront from "lucide-react-native/icons/train-front";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

import { JourneyEndFields } from "@/components/places";
import { Card } from "@/components/ui";

import type { SelectionForm } from "../hooks/useSelectionForm";
import { strings } from "../strings";
import { StationPicker } from "./StationPicker";

interface StationFieldsProps {
  form: SelectionForm;
  stations: readonly FareStation[];
}

export function StationFields({ form: { control }, stations }: StationFieldsProps): ReactNode {
  const origin = useController({
    control,
    name: "originStationId",
    rules: { deps: "destStationId" },
  });
  const destination = useController({ control, name: "destStationId" });
  const [pickerField, setPickerField] = useState<keyof StationPair | null>(null);
  const [originName, destinationName] = [origin, destination].map(
    ({ field }) => stations.find(({ id }) => id === field.value)?.name,
  );
  const { placeholder } = strings.picker;

  function swapStations(): void {
    origin.field.onChange(destination.field.value);
    destination.field.onChange(origin.field.value);
  }

  function selectStation({ id }: FareStation): void {
    (pickerField === "originStationId" ? origin : destination).field.onChange(id);
    setPickerField(null);
  }

  return (
    <Card>
      <JourneyEndFields
        from={{
          name: originName,
          placeholder,
          icon: TrainFront,
          onPress: () => setPickerField("originStationId"),
        }}
        to={{
          name: destinationName,
          placeholder,
          error: destinationName && destination.fieldState.error?.message,
          onPress: () => setPickerField("destStationId"),
        }}
        onSwap={swapStations}
      />
      {pickerField && (
        <StationPicker
          title={strings.picker[pickerField]}
          stations={stations}
          onSelect={selectStation}
          onClose={() => setPickerField(null)}
        />
      )}
    </Card>
  );
}
