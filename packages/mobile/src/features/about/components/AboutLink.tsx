import { useRouter } from "expo-router";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";

import { IconTile, ListCard, ListRow, Section } from "@/components/ui";

import { strings } from "../strings";

export function AboutLink(): ReactNode {
  const router = useRouter();
  return (
    <Section title={strings.title}>
      <ListCard>
        <ListRow
          title={strings.linkTitle}
          subtitle={strings.linkSummary}
          leading={<IconTile icon={Info} />}
          onPress={() => router.push("/about")}
        />
      </ListCard>
    </Section>
  );
}
