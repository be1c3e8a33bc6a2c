import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from "@thonder/domain";
import { vi } from "vitest";

import { decodeResponse } from "@/api/decodeResponse";
import { RequestError } from "@/api/RequestError";
import { loadWallet, useWalletStore } from "@/store/wallet";

import { storedItems } from "../fakes/memoryAsyncStorage";

// Import this module before any app module, so that these mocks apply to it.
const hoistedDevice = vi.hoisted(() => ({ interceptStep: async (runStep) => runStep() }));

vi.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock("@react-native-async-storage/async-storage", async () => {
  const { memoryAsyncStorage } = await import("../fakes/memoryAsyncStorage");
  const entries = Object.entries(memoryAsyncStorage).map(([name, method]) => [
    name,
    (...args) => hoistedDevice.interceptStep(() => method(...args), name),
  ]);
  return { default: Object.fromEntries(entries) };
});

/** Each storage or network call goes through `interceptStep(runStep, name)`. */
export const device = hoistedDevice;

/** Discards the wallet's memory and any injected fault, and reads the wallet from storage. */
export async function relaunchApp() {
  device.interceptStep = async (runStep) => runStep();
  useWalletStore.setState(useWalletStore.getInitialState());
  await loadWallet();
}

export async function resetDevice() {
  storedItems.clear();
  await relaunchApp();
}

export function failStep(stepName) {
  device.interceptStep = async (runStep, name) => {
    if (name === stepName) throw new Error(`${name} failed`);
    return runStep();
  };
}

/** Returns an `ApiClient` for the result of `createTicketBackend`. */
export function connectApi(backend) {
  return {
    refreshToken: async () => {},
    call: (name, input) =>
      device
        .interceptStep(
          () => (name === "registerInstall" ? {} : backend.callEndpoint(name, input)),
          name,
        )
        .catch((error) => {
          if (!(error instanceof ApiError)) throw new RequestError("offline", error.message);
          const { code, message } = error;
          return decodeResponse(
            null,
            HTTP_STATUS_BY_ERROR_CODE[code],
            JSON.stringify({ code, message }),
          );
        }),
  };
}
