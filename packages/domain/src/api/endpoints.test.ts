import { expect, it } from "vitest";
import * as z from "zod";

import { endpoints } from "./endpoints";

function listUnboundedPaths(node, path) {
  if (typeof node !== "object" || node === null) return [];
  if (node.type === "array" && !node.prefixItems && node.maxItems === undefined) return [path];
  return Object.entries(node).flatMap(([key, child]) =>
    listUnboundedPaths(child, `${path}.${key}`),
  );
}

// An unbounded list of invalid items costs one issue per field of each item.
it.each(Object.entries(endpoints))(
  "%s limits the length of every request list",
  (_name, { request }) => {
    const jsonSchema = z.toJSONSchema(request, { io: "input", unrepresentable: "any" });
    expect(listUnboundedPaths(jsonSchema, "request")).toEqual([]);
  },
);
