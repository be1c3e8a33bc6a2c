import type { ReactNode } from "react";

import { Screen } from "@/components/layout";
import { ListCard } from "@/components/ui";

import packageNotices from "../packageNotices.json";
import { strings } from "../strings";
import { WebLinkRow } from "./WebLinkRow";

export function LicencesView(): ReactNode {
  return (
    <Screen showBack title={strings.licences} eyebrow={strings.packageCount(packageNotices.length)}>
      <ListCard>
        {packageNotices.map(({ name, licence, copyrights }) => (
          <WebLinkRow
            key={name}
            title={name}
            subtitle={[strings.licenceName(licence), ...copyrights].join("\n")}
            url={`https://www.npmjs.com/package/${name}`}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
