import { getRegionalDate } from "@thonder/domain";
import {
  buildDataset,
  type BuildResult,
  formatByteCount,
  formatReport,
  formatSummary,
  writeOutputFile,
} from "@thonder/importer";

import { listValidityWarnings } from "./listValidityWarnings";
import { ProgressDisplay } from "./ProgressDisplay";

export interface DataBuildOptions {
  sources: string;
  output: string;
  report?: string;
  cacheDirectory: string;
  offline?: boolean;
}

async function buildAndWrite(
  { sources, output, cacheDirectory, offline }: DataBuildOptions,
  reportPath: string,
): Promise<BuildResult> {
  const display = new ProgressDisplay();
  try {
    const result = await buildDataset(sources, {
      cacheDirectory,
      offline,
      onProgress: (progress) => display.showProgress(progress),
    });
    display.finishStep("succeed");
    // The dataset is written last, so that any failure leaves the previous one.
    await writeOutputFile(reportPath, formatReport(result.report, result.metadata));
    await writeOutputFile(output, result.bytes);
    return result;
  } catch (error) {
    display.finishStep("fail");
    throw error;
  }
}

export async function runDataBuild(options: DataBuildOptions): Promise<void> {
  const reportPath = options.report ?? `${options.output}.report.txt`;
  const { bytes, report, metadata } = await buildAndWrite(options, reportPath);
  console.log(`\n${formatSummary(report, metadata)}`);
  console.log(`Wrote ${options.output} (${formatByteCount(bytes.length)}) and ${reportPath}`);
  for (const warning of listValidityWarnings(metadata.feeds, getRegionalDate(Date.now())))
    console.warn(`warning: ${warning}`);
}
