import type { DatasetInputs } from "./compileDataset";
import { readFares } from "./fares";
import { readGtfs } from "./gtfs";
import { mergeNetworks } from "./network/mergeNetworks";
import type { Network } from "./network/network";
import { readOsm } from "./osm";
import { readOverrides } from "./overrides";
import { readPlaces } from "./places";
import type { BuildReport } from "./report";
import { type SourceAccessOptions, type SourceFile, withSourceFile } from "./sources";
import type { Source, SourcesFile } from "./sourcesFile";

type SourceOfType<Type> = Extract<Source, { type: Type }>;

/** Reads every source into memory: the timetables first, since other readers refer to them. */
export async function readSources(
  { sample = false, sources }: SourcesFile,
  options: SourceAccessOptions,
  report: BuildReport,
): Promise<{ network: Network; inputs: DatasetInputs }> {
  async function readEach<Type extends Source["type"], Result>(
    type: Type,
    readSource: (
      source: SourceOfType<Type>,
      file: SourceFile,
      report: BuildReport,
    ) => Promise<Result>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const source of sources.filter(
      (other): other is SourceOfType<Type> => other.type === type,
    )) {
      await withSourceFile(source, options, async (file) => {
        options.onProgress?.({ step: `Reading ${file.name}` });
        results.push(await readSource(source, file, report));
      });
    }
    return results;
  }

  const network = mergeNetworks(await readEach("gtfs", readGtfs));
  const osmExtracts = await readEach("osm", (source, file) =>
    readOsm(source, file, report, network),
  );
  const inputs: DatasetInputs = {
    sample: sample || sources.some((source) => source.sample),
    attributions: [...new Set(sources.flatMap(({ attribution }) => attribution ?? []))],
    placeRecords: [
      ...(await readEach("places", readPlaces)),
      ...osmExtracts.map(({ placeRecords }) => placeRecords),
    ].flat(),
    streetWays: osmExtracts.map(({ streetWays }) => streetWays),
    overrides: (await readEach("overrides", (_source, file) => readOverrides(file, report))).flat(),
    fareRecords: (await readEach("fares", (_source, file) => readFares(file))).flat(),
  };
  return { network, inputs };
}
