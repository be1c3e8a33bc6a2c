import type { EndpointInput, EndpointResponse } from "@thonder/domain";

import { getInstall, markInstallRegistered } from "@/store/installStore";

import type { ApiClient } from "./createApiClient";
import { getErrorCode } from "./RequestError";

/** Shared by concurrent calls. */
let registration: Promise<void> | null = null;

function registerInstall(
  api: ApiClient,
  identity: EndpointInput<"registerInstall">,
): Promise<void> {
  registration ??= api
    .call("registerInstall", identity)
    .then(api.refreshToken)
    .then(markInstallRegistered)
    .finally(() => {
      registration = null;
    });
  return registration;
}

/** Calls a ticket function with the install ID, which it binds again to a new anonymous user. */
export async function callAsInstall<Name extends "quote" | "pay" | "ticket">(
  api: ApiClient,
  name: Name,
  input: Omit<EndpointInput<Name>, "installId">,
): Promise<EndpointResponse<Name>> {
  const { identity, isRegistered } = await getInstall();
  const request = { ...input, installId: identity.installId } as EndpointInput<Name>;
  if (isRegistered) {
    try {
      return await api.call(name, request);
    } catch (error) {
      if (getErrorCode(error) !== "install_mismatch") throw error;
    }
  }
  await registerInstall(api, identity);
  return api.call(name, request);
}
