import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/layout";
import { ListCard, ListRow, Section } from "@/components/ui";
import { spacing } from "@/theme";

import { groupByInitial, type LibraryGroup } from "../lib/groupByInitial";
import { LIBRARIES } from "../lib/libraries";
import { strings } from "../strings";

function LibrarySection({ initial, libraries }: LibraryGroup): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.section}>
      <Section title={initial}>
        <ListCard>
          {libraries.map(({ name, licence }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={strings.licenceName(licence)}
              onPress={() => router.push({ pathname: "/licence", params: { name } })}
            />
          ))}
        </ListCard>
      </Section>
    </View>
  );
}

export function LicencesView(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen
      showBack
      scrollable={false}
      title={strings.licences}
      eyebrow={strings.libraryCount(LIBRARIES.length)}
    >
      <FlashList
        data={groupByInitial(LIBRARIES)}
        renderItem={({ item: group }) => <LibrarySection {...group} />}
        keyExtractor={({ initial }) => initial}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.lg, paddingTop: 0 },
});
