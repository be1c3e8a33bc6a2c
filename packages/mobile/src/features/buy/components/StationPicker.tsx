import type { FareStation } from "@thonder/domain";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import TrainFront from "lucide-react-native/icons/train-front";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "@/components/feedback";
import { ScreenHeader } from "@/components/layout";
import { IconTile, ListCard, ListRow, ModalLayer, Section, TextField } from "@/components/ui";
import { useWalletTickets } from "@/store/wallet";
import { createStyleHook, spacing } from "@/theme";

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
  const styles = useStyles();
  const [query, setQuery] = useState("");
  const recentStations = listRecentStations(stations, useWalletTickets());
  const matches = filterStations(stations, query);

  function selectFirstMatch(): void {
    if (query !== "" && matches.length > 0) onSelect(matches[0]);
  }

  return (
    <ModalLayer label={title} onClose={onClose}>
      <SafeAreaView edges={["bottom"]} style={styles.picker}>
        <ScreenHeader title={title} onBack={onClose} />
        <View style={styles.field}>
          <TextField
            autoFocus
            autoCorrect={false}
            label={strings.picker.search}
            icon={Search}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={selectFirstMatch}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
          {query === "" && recentStations.length > 0 && (
            <>
              <Section title={strings.picker.recent}>
                <StationList stations={recentStations} onSelect={onSelect} />
              </Section>
              <Section title={strings.picker.all} />
            </>
          )}
          <StationList stations={matches} onSelect={onSelect} />
        </ScrollView>
      </SafeAreaView>
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  picker: { flex: 1, backgroundColor: colors.background },
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
}));
