import { SECOND_MS } from "@thonder/domain";

import type { FeedContext, MatchedEntities, SkipReason } from "./realtimeFeed";

/** Matches each entity, keeps the first item of each key, and counts the rest by reason. */
export function matchEntities<Entity, Item extends object>(
  entities: readonly Entity[],
  matchEntity: (entity: Entity) => Item | SkipReason,
  getKey: (item: Item) => string | number,
): MatchedEntities<Item> {
  const itemsByKey = new Map<string | number, Item>();
  const skippedCounts: MatchedEntities<Item>["skippedCounts"] = {};
  for (const entity of entities) {
    const result = matchEntity(entity);
    if (typeof result === "object" && !itemsByKey.has(getKey(result))) {
      itemsByKey.set(getKey(result), result);
    } else {
      const reason = typeof result === "object" ? "duplicate" : result;
      skippedCounts[reason] = (skippedCounts[reason] ?? 0) + 1;
    }
  }
  return { items: [...itemsByKey.values()], skippedCounts };
}

/** Returns the time at which an entity was measured, which is never later than its message. */
export function getMeasurementMs(
  { timestampMs }: FeedContext,
  timestampSeconds: number | undefined,
): number {
  return timestampSeconds ? Math.min(timestampSeconds * SECOND_MS, timestampMs) : timestampMs;
}
