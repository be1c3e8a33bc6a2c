import { createHash, timingSafeEqual } from "node:crypto";

import { ApiError, type EndpointRequest, INSTALL_ID_CLAIM } from "@thonder/domain";

import type { Caller } from "../http/endpointHandler";
import type { InstallRepository } from "./installRepository";

/** Binds `installId` to `uid`. The first secret presented for an install is its only valid one. */
export async function registerInstall(
  { installs, setInstallClaim }: InstallRepository,
  { installId, installSecret }: EndpointRequest<"registerInstall">,
  uid: string,
): Promise<void> {
  const secretHash = createHash("sha256").update(installSecret).digest("hex");
  if (!(await installs.create(installId, { formatVersion: 1, secretHash }))) {
    const install = await installs.get(installId);
    if (
      !install ||
      !timingSafeEqual(Buffer.from(install.value.secretHash), Buffer.from(secretHash))
    )
      throw new ApiError("install_secret_mismatch", "installId is bound to another installSecret");
  }
  // An ID token stays valid for up to an hour after its user is deleted.
  if (!(await setInstallClaim(uid, installId)))
    throw new ApiError("unauthenticated", "the user of the ID token has been deleted");
}

export function assertInstallClaim({ claims }: Caller, installId: string): void {
  if (claims[INSTALL_ID_CLAIM] !== installId) {
    throw new ApiError(
      "install_mismatch",
      "installId does not match the ID token; call registerInstall, then refresh the token",
    );
  }
}
