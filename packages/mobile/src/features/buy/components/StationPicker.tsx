import type { FareStation } from "@thonder/domain";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import TrainFront from "lucide-react-native/icons/train-front";
import { type ReactNode, useState } from "react";

import { EmptyState } from "@/components/feedback";
import { SearchLayout } from "@/components/layout";
import { PickerModal } from "@/components/places";
import { IconTile, ListCard, ListRow, Section, TextField } from "@/components/ui";
import { useWalletTickets } from "@/store/wallet";

import { filterStations } from "../lib/filterStations";
import { listRecentStations } from "../lib/listRecentStations";
import { strings } from "../strings";

interface StationListProps {
  stations: readonly FareStation[];
  onSelect: (station: FareStation) => void;
}

interface StationPickerProps extends StationListProps {
  title: string;
  onClose: () => void;
}

function StationList({ stations, onSelect }: StationListProps): ReactNode {
  if (stations.length === 0) return <EmptyState icon={SearchX} {...strings.picker.noMatch} />;
  return (
    <ListCard>
      {stations.map((station) => (
        <ListRow
          key={station.id}
          title={station.name}
          leading={<IconTile icon={TrainFront} />}
          trailing={null}
          onPress={() => onSelect(station)}
        />
      ))}
    </ListCard>
  );
}

export function StationPicker({
  title,
  stations,
  onSelect,
  onClose,
}: StationPickerProps): ReactNode {
  const [query, setQuery] = useState("");
  const recentStations = listRecentStations(stations, useWalletTickets());
  const matches = filterStations(stations, query);
  const matchList = <StationList stations={matches} onSelect={onSelect} />;

  function selectFirstMatch(): void {
    if (query !== "" && matches.length > 0) onSelect(matches[0]);
  }

  return (
    <PickerModal title={title} onClose={onClose}>
      <SearchLayout
        field={
          <TextField
            autoFocus
            autoCorrect={false}
            label={strings.picker.search}
            icon={Search}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={selectFirstMatch}
          />
        }
      >
        {query === "" && recentStations.length > 0 && (
          <Section title={strings.picker.recent}>
            <StationList stations={recentStations} onSelect={onSelect} />
          </Section>
        )}
        {query === "" ? <Section title={strings.picker.all}>{matchList}</Section> : matchList}
      </SearchLayout>
    </PickerModal>
  );
}
