import { useRouter } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import { IconTile, ListCard, ListRow, Section } from "@/components/ui";

import { strings } from "../strings";

export function PreferencesLink(): ReactNode {
  const router = useRouter();
  return (
    <Section title={strings.title}>
      <ListCard>
        <ListRow
          title={strings.preferencesTitle}
          subtitle={strings.preferencesSummary}
          leading={<IconTile icon={Bell} />}
          onPress={() => router.push("/update-preferences")}
        />
      </ListCard>
    </Section>
  );
}
