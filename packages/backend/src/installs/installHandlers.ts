import type { EndpointHandlers } from "../http/endpointHandler";
import type { InstallRepository } from "./installRepository";
import { registerInstall } from "./installService";

export function createInstallHandlers(
  repository: InstallRepository,
): EndpointHandlers<"registerInstall"> {
  return {
    async registerInstall(request, { caller }) {
      await registerInstall(repository, request, caller.uid);
      return {};
    },
  };
}
