import { type Dataset, searchLines, suggestLines } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";

export function createLineHandlers(dataset: Dataset): EndpointHandlers<"lines" | "suggestLines"> {
  return {
    lines: ({ q }) => ({ ...dataset.stamp, lineGroups: searchLines(dataset, q) }),
    suggestLines: (request) => ({ ...dataset.stamp, lines: suggestLines(dataset, request) }),
  };
}
