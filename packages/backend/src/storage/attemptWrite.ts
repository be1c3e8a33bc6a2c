import type { GrpcStatus } from "firebase-admin/firestore";

/** Returns false when `write` fails with `conflictStatus`. */
export async function attemptWrite(
  write: Promise<unknown>,
  conflictStatus: GrpcStatus,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === conflictStatus) return false;
    throw error;
  }
}
