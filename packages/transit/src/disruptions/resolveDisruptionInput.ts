import { ApiError, type DisruptionInput } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getLineOperatorCode, listLineIndexes } from "../lines";
import { findLineIndex, findStopIndex, getLine } from "../timetable";
import {
  buildDisruptionScope,
  filterCallingLines,
  type IndexSelector,
  selectOperators,
} from "./buildDisruptionScope";
import type { DisruptionDraft } from "./disruptionDraft";

function createFieldError(field: string, value: string, problem: string): ApiError {
  return new ApiError("invalid_request", `${field}: ${JSON.stringify(value)} ${problem}`);
}

function resolveOperatorLines(dataset: Dataset, operator: string, field: string): number[] {
  const lineIndexes = listLineIndexes(dataset).filter(
    (lineIndex) =>
      getLineOperatorCode(dataset, lineIndex) === operator ||
      getLine(dataset, lineIndex).operator === operator,
  );
  if (lineIndexes.length === 0) throw createFieldError(field, operator, "is not a known operator");
  return lineIndexes;
}

function resolveLine(
  dataset: Dataset,
  candidateIndexes: readonly number[],
  line: string,
  field: string,
): number {
  const lineIndex = findLineIndex(dataset, line);
  if (lineIndex !== -1) return lineIndex;
  const namedIndexes = candidateIndexes.filter((index) => getLine(dataset, index).line === line);
  if (namedIndexes.length === 1) return namedIndexes[0];
  if (namedIndexes.length === 0) throw createFieldError(field, line, "is not a known line");
  const lineIds = namedIndexes.map((index) => getLine(dataset, index).lineId).sort();
  throw createFieldError(field, line, `is ambiguous; expected one of [${lineIds.join(", ")}]`);
}

function resolveStop(dataset: Dataset, stopId: string, field: string): number {
  const stopIndex = findStopIndex(dataset, stopId);
  if (stopIndex === -1) throw createFieldError(field, stopId, "is not a known stop");
  return stopIndex;
}

function resolveSelectors(
  dataset: Dataset,
  { operators, lines, stops }: DisruptionInput,
  path: string,
): IndexSelector[] {
  const operatorLineIndexes = operators.flatMap((operator, index) =>
    resolveOperatorLines(dataset, operator, `${path}.operators.${index}`),
  );
  const candidateIndexes =
    operators.length > 0 ? [...new Set(operatorLineIndexes)] : listLineIndexes(dataset);
  const lineIndexes = lines.map((line, index) =>
    resolveLine(dataset, candidateIndexes, line, `${path}.lines.${index}`),
  );
  const stopIndexes = stops.map((stopId, index) =>
    resolveStop(dataset, stopId, `${path}.stops.${index}`),
  );
  if (stops.length === 0)
    return lines.length > 0 ? [{ lineIndexes }] : selectOperators(dataset, candidateIndexes);
  if (lines.length > 0) return [{ lineIndexes, stopIndexes }];
  return [{ lineIndexes: filterCallingLines(dataset, candidateIndexes, stopIndexes), stopIndexes }];
}

/** Throws an `ApiError` that names the field, below `path`, of an unknown operator, line or stop. */
export function resolveDisruptionInput(
  dataset: Dataset,
  input: DisruptionInput,
  path: string,
): DisruptionDraft {
  const { id, title, body, url, severity, validFrom, validTo } = input;
  const scope = buildDisruptionScope(dataset, resolveSelectors(dataset, input, path));
  return { id, title, body, url, severity, scope, periods: [{ validFrom, validTo }] };
}
