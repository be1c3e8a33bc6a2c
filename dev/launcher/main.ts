import { resolve } from "node:path";

import { ROLES } from "@thonder/domain";
import { Argument, program } from "commander";

import { APP_PORT, getFunctionsUrl, LOOPBACK_HOST } from "../emulatorConfig";
import { writeTestCredentials } from "../emulators/writeTestCredentials";
import { connectSimulator } from "../simulator/connectSimulator";
import { checkPortsAreFree } from "./checkPrerequisites";
import { findLanAddress } from "./findLanAddress";
import { resolveProjectPath } from "./resolveProjectPath";
import { runUntilInterrupted } from "./runUntilInterrupted";
import { startPhoneApp, startWebApp } from "./startApp";
import { SAMPLE_SOURCES_PATH, startBackend, warmUpFunctions } from "./startBackend";

program
  .name("dev")
  .addArgument(new Argument("<target>").choices(["web", "phone", "backend"]))
  .option("--sources <file>", "sources file of the dataset", SAMPLE_SOURCES_PATH)
  .option("--lan-address <address>", "address at which the phone reaches this computer")
  .parse();

const [target] = program.args;
const options = program.opts<{ sources: string; lanAddress?: string }>();

await runUntilInterrupted(async (supervisor) => {
  const lanAddress = target === "phone" ? (options.lanAddress ?? findLanAddress()) : null;
  const host = lanAddress === null ? LOOPBACK_HOST : "0.0.0.0";
  if (target !== "backend") await checkPortsAreFree(host, { app: APP_PORT });

  const { datasetPath } = await startBackend(supervisor, {
    profile: "dev",
    sourcesPath: resolve(options.sources),
    host,
  });
  await Promise.all(
    ROLES.map((role) => writeTestCredentials(resolveProjectPath("build/dev"), role)),
  );
  const simulator = await connectSimulator(datasetPath);
  await Promise.all([
    warmUpFunctions(["network", "places", "plan"]),
    simulator.publishFeeds(),
    simulator.publishDisruptions(),
  ]);
  simulator.resume();
  supervisor.onStop(() => simulator.pause());

  let address = getFunctionsUrl();
  if (target === "web") address = await startWebApp(supervisor);
  if (lanAddress !== null) address = await startPhoneApp(supervisor, lanAddress);
  console.log(`\nThonder is ready at ${address}\nPress Ctrl-C to stop.`);
});
