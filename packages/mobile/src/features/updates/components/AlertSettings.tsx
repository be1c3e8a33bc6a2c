import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import { NotificationsBlockedBanner, useNotificationPermission } from "@/components/notifications";
import { Banner, Card, Divider, Section, SwitchRow } from "@/components/ui";
import { changeUpdatesState, useUpdatesStore } from "@/store/updatesStore";

import { useIsSubscriptionSyncFailing } from "../hooks/useSubscriptionSync";
import { strings } from "../strings";
import { QuietHoursFields } from "./QuietHoursFields";

export function AlertSettings(): ReactNode {
  const { pushEnabled, pushToken } = useUpdatesStore();
  const { permission, isMissing, requestPermission } = useNotificationPermission();
  const isBlocked = permission === "denied" || (pushEnabled && isMissing);
  const isSyncFailing = useIsSubscriptionSyncFailing();

  async function setPushEnabled(isRequested: boolean): Promise<void> {
    const isEnabled = isRequested && (await requestPermission());
    await changeUpdatesState(() => ({ pushEnabled: isEnabled }));
  }

  return (
    <Section title={strings.alerts}>
      <Card>
        <SwitchRow
          icon={Bell}
          title={strings.pushAlerts}
          subtitle={strings.pushAlertsDetail}
          value={pushEnabled}
          onChange={setPushEnabled}
        />
        {isBlocked && <NotificationsBlockedBanner />}
        {!isBlocked && pushEnabled && pushToken === null && (
          <Banner message={strings.localOnlyTitle} detail={strings.localOnlyDetail} />
        )}
        {isSyncFailing && (
          <Banner
            tone="warning"
            message={strings.syncFailedTitle}
            detail={strings.syncFailedDetail}
          />
        )}
        <Divider />
        <QuietHoursFields />
      </Card>
    </Section>
  );
}
