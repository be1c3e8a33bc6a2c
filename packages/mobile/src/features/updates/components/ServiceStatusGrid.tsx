import { SERVICE_TYPES, type ServiceType } from "@thonder/domain";
import type { ReactNode } from "react";

import { Card, IconLabel, Text, Touchable } from "@/components/ui";
import {
  createStyleHook,
  radius,
  spacing,
  TONE_COLORS,
  useIsNarrow,
  useIsTextLarge,
} from "@/theme";

import { type DisruptionReport, getServiceStatus } from "../lib/getServiceStatus";
import { STATUS_APPEARANCES } from "../lib/statusAppearance";
import { strings } from "../strings";

interface ServiceStatusGridProps {
  report: DisruptionReport;
  nowMs: number;
  selected: ServiceType | undefined;
  onSelect: (serviceType: ServiceType | undefined) => void;
}

/** Each tile also filters the list by its service. */
export function ServiceStatusGrid({
  report,
  nowMs,
  selected,
  onSelect,
}: ServiceStatusGridProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const width = useIsTextLarge() ? "100%" : "50%";
  return (
    <Card role="group" aria-label={strings.serviceStatus} style={styles.grid}>
      {SERVICE_TYPES.map((serviceType) => {
        const status = getServiceStatus(report, serviceType, nowMs);
        const { tone, icon } = STATUS_APPEARANCES[status];
        const { foreground } = TONE_COLORS[tone];
        const isSelected = serviceType === selected;
        return (
          <Touchable
            key={serviceType}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${strings.serviceTypes[serviceType]}: ${strings.statuses[status]}`}
            onPress={() => onSelect(isSelected ? undefined : serviceType)}
            style={[
              styles.tile,
              { width },
              isNarrow && styles.narrowTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <Text variant={isNarrow ? "label" : "bodyStrong"}>
              {strings.serviceTypes[serviceType]}
            </Text>
            <IconLabel icon={icon} color={foreground} label={strings.statuses[status]} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: spacing.xs },
  tile: {
    gap: 2,
    paddingVertical: 9,
    paddingLeft: 11,
    borderRadius: radius.card - spacing.xs,
    borderWidth: 1,
    borderColor: colors.card,
  },
  narrowTile: { paddingLeft: 7 },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
