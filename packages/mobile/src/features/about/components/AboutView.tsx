import Constants from "expo-constants";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";

import { Screen } from "@/components/layout";
import { Caption, Column, ListCard, ListRow, Section, Text } from "@/components/ui";
import { radius, spacing } from "@/theme";

import { LIBRARIES } from "../lib/libraries";
import { strings } from "../strings";
import { DataSourcesSection } from "./DataSourcesSection";
import { PrivacySection } from "./PrivacySection";
import { WebLinkRow } from "./WebLinkRow";

function AppIdentity(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <Column align="center" gap="sm" style={styles.identity}>
      <Image aria-hidden source={require("../../../../assets/logo.png")} style={styles.logo} />
      <Column align="center">
        <Text variant="display">{strings.appName}</Text>
        {version ? (
          <Text variant="small" color="textSecondary">
            {strings.version(version)}
          </Text>
        ) : null}
      </Column>
      <Text color="textSecondary" align="center">
        {strings.tagline}
      </Text>
    </Column>
  );
}

export function AboutView(): ReactNode {
  const router = useRouter();
  return (
    <Screen showBack title={strings.title}>
      <AppIdentity />
      <PrivacySection />
      <DataSourcesSection />
      <Section title={strings.maps}>
        <ListCard>
          <Caption style={styles.note}>{strings.mapsNote}</Caption>
          <WebLinkRow title={strings.mapsTerms} url="https://maps.google.com/help/terms_maps/" />
          <WebLinkRow title={strings.mapsPrivacy} url="https://policies.google.com/privacy" />
        </ListCard>
      </Section>
      <Section title={strings.software}>
        <ListCard>
          <ListRow
            title={strings.licences}
            subtitle={strings.libraryCount(LIBRARIES.length)}
            onPress={() => router.push("/licences")}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  logo: { width: 88, height: 88, borderRadius: radius.card },
  note: { paddingVertical: spacing.md },
});
