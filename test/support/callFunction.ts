import { buildEndpointRequest } from "@thonder/domain";

import { getFunctionsUrl } from "../../dev/emulatorConfig";

/** Calls endpoint `name` on the emulator as `user` (null sends no token). */
export async function callFunction(user, name, input = {}) {
  const { path, headers, ...init } = buildEndpointRequest(name, input);
  if (user !== null) headers.Authorization = `Bearer ${await user.getIdToken()}`;
  const response = await fetch(`${getFunctionsUrl()}/${path}`, { ...init, headers });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
