import type { ReactNode } from "react";

import { InvalidLinkRedirect } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { Card, ListCard, Text } from "@/components/ui";

import { LIBRARIES, listLicenceParagraphs } from "../lib/libraries";
import { strings } from "../strings";
import { WebLinkRow } from "./WebLinkRow";

/** Requires a symbol or a year, which excludes prose and the Apache licence's template line. */
const COPYRIGHT_NOTICE_PATTERN = /^Copyright (\(c\)|©|\d{4})/i;

export function LicenceView({ libraryName }: { libraryName?: string }): ReactNode {
  const library = LIBRARIES.find(({ name }) => name === libraryName);
  if (!library) return <InvalidLinkRedirect />;
  const isProprietary = library.licence === null;
  return (
    <Screen showBack title={library.name} eyebrow={strings.licenceName(library.licence)}>
      <ListCard>
        <WebLinkRow title={isProprietary ? strings.terms : strings.website} url={library.url} />
      </ListCard>
      <Card>
        {listLicenceParagraphs(library).map((paragraph, index) => (
          <Text
            key={index}
            selectable
            variant={COPYRIGHT_NOTICE_PATTERN.test(paragraph) ? "label" : "caption"}
          >
            {paragraph}
          </Text>
        ))}
        {isProprietary && <Text variant="caption">{strings.proprietaryNote}</Text>}
      </Card>
    </Screen>
  );
}
