import * as z from "zod";

export const installRecordSchema = z.object({
  formatVersion: z.literal(1),
  /** SHA-256, in hexadecimal. The secret is a random UUID, so it needs no salt or stretching. */
  secretHash: z.hash("sha256"),
});
export type InstallRecord = z.infer<typeof installRecordSchema>;
