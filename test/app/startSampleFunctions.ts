import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

const getCliArguments = (name: string) => ["--import", "tsx", `../cli/src/bin/${name}.ts`];

/** Answers requests on the sample dataset with the functions' own handlers, through `query`. */
export function startSampleFunctions() {
  const directory = mkdtempSync(join(tmpdir(), "thonder-"));
  const datasetPath = join(directory, "sample.dataset");
  const buildOptions = ["--sources", "../../data/sample/sources.json", "--output", datasetPath];
  execFileSync("node", [...getCliArguments("buildData"), ...buildOptions], { stdio: "pipe" });
  const queryProcess = spawn("node", [...getCliArguments("query"), "--dataset", datasetPath]);
  const responseLines = createInterface({ input: queryProcess.stdout })[Symbol.asyncIterator]();

  return {
    async call(name: string, request: unknown) {
      queryProcess.stdin.write(`${JSON.stringify({ function: name, now: new Date(), request })}\n`);
      return JSON.parse((await responseLines.next()).value);
    },
    async stop() {
      queryProcess.stdin.end();
      await once(queryProcess, "exit");
      rmSync(directory, { recursive: true });
    },
  };
}
