import { APP_PORT } from "../emulatorConfig";
import { resolveProjectPath } from "./resolveProjectPath";
import type { Supervisor } from "./Supervisor";

/** Expo then needs no account or network, downloads no DevTools and sends no telemetry. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TELEMETRY: "1",
};

const LOCAL_APP_URL = `http://localhost:${APP_PORT}`;

async function startMetro(
  supervisor: Supervisor,
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string>,
): Promise<void> {
  supervisor.startProcess(
    "expo",
    ["start", "--port", String(APP_PORT), ...expoArguments],
    {
      cwd: resolveProjectPath(projectDirectory),
      preferLocal: true,
      stdout: "inherit",
      stderr: "inherit",
      env: { ...EXPO_ENVIRONMENT, ...environment },
    },
    "The Expo development server stopped.",
  );
  await supervisor.waitUntil(
    async () => (await fetch(`${LOCAL_APP_URL}/status`)).ok,
    "The Expo development server",
  );
}

/** Returns the app's address once its bundle is compiled, so that the page opens at once. */
export async function startWebApp(supervisor: Supervisor): Promise<string> {
  await startMetro(supervisor, "dev/web", ["--web"], { BROWSER: "none" });
  const { signal } = supervisor;
  const page = await (await fetch(LOCAL_APP_URL, { signal })).text();
  for (const [, scriptPath] of page.matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(scriptPath, LOCAL_APP_URL), { signal })).arrayBuffer();
  }
  return LOCAL_APP_URL;
}

/** Returns the address to open in the development build. */
export async function startPhoneApp(supervisor: Supervisor, lanAddress: string): Promise<string> {
  await startMetro(supervisor, "dev/native", ["--dev-client"], {
    EXPO_PUBLIC_EMULATOR_HOST: lanAddress,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  });
  return `http://${lanAddress}:${APP_PORT}`;
}
