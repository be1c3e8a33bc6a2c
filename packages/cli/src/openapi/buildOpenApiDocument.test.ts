import { readFileSync } from "node:fs";

import { endpoints } from "@thonder/domain";
import { expect, it } from "vitest";
import { parse } from "yaml";

import { buildOpenApiDocument } from "./buildOpenApiDocument";

const yaml = buildOpenApiDocument();

it('matches docs/openapi.yaml, which "npm run docs:openapi" regenerates', () => {
  expect(readFileSync("docs/openapi.yaml", "utf8")).toBe(yaml);
});

it("describes every endpoint, with no dangling reference", () => {
  const document = parse(yaml);
  const operationIds = Object.values(document.paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(operationIds).toEqual(Object.keys(endpoints));
  const pointers = new Set(Array.from(yaml.matchAll(/\$ref: "#\/(.+)"/g), (match) => match[1]));
  expect(pointers.size).toBeGreaterThan(0);
  for (const pointer of pointers) expect(document).toHaveProperty(pointer.split("/"));
});
