import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { buildLicenceCatalogue, type LicenceCatalogue } from "./buildLicenceCatalogue";
import { listAppPackages } from "./listAppPackages";
import { readNativeNotices } from "./readNativeNotices";
import { readPackageNotice } from "./readPackageNotice";

const CATALOGUE_PATH = "src/features/about/licenceCatalogue.generated.json";

/** Generates the licences that About shows for the app in `appDirectory`, and returns them. */
export function writeLicenceCatalogue(appDirectory: string): LicenceCatalogue {
  const catalogue = buildLicenceCatalogue([
    ...listAppPackages(appDirectory).map(readPackageNotice),
    ...readNativeNotices(join(appDirectory, "nativeLibraries.json")),
  ]);
  writeFileSync(join(appDirectory, CATALOGUE_PATH), JSON.stringify(catalogue));
  return catalogue;
}
