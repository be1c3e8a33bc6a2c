import { type EncodedSection, encodeSection, servicesSection } from "@thonder/transit";

import { flattenRows } from "../columns/flattenRows";
import type { Network } from "../network/network";

export function compileServices({ services, trips }: Network): EncodedSection {
  const endSeconds = new Int32Array(services.length);
  for (const { serviceIndex, departureSeconds } of trips) {
    endSeconds[serviceIndex] = Math.max(
      endSeconds[serviceIndex],
      departureSeconds[departureSeconds.length - 1],
    );
  }
  const days = flattenRows(services.map(({ activeDays }) => activeDays));
  return encodeSection(servicesSection, {
    firstDays: services.map(({ firstDay }) => firstDay),
    dayOffsets: days.offsets,
    activeDays: days.values,
    endSeconds,
  });
}
