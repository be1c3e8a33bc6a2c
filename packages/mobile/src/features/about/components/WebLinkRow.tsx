import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";

import { Icon, ListRow } from "@/components/ui";
import { openWebPage } from "@/lib/openWebPage";

interface WebLinkRowProps {
  title: string;
  subtitle?: string;
  url: string;
}

export function WebLinkRow({ url, ...rowProps }: WebLinkRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
      onPress={() => openWebPage(url)}
    />
  );
}
