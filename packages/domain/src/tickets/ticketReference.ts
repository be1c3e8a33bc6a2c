import * as z from "zod";

/** Crockford's base 32, which omits I, L, O and U. */
export const REFERENCE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const REFERENCE_LENGTH = 8;

export const ticketReferenceSchema = z
  .string()
  .regex(
    new RegExp(`^[${REFERENCE_ALPHABET}]{${REFERENCE_LENGTH}}$`),
    `expected ${REFERENCE_LENGTH} Crockford base-32 characters`,
  );

/** Accepts a reference as typed: any letter case, spaces, hyphens, I or L for 1, and O for 0. */
export const typedReferenceSchema = z
  .string()
  .max(32)
  .overwrite((text) =>
    text.toUpperCase().replace(/[\s-]/g, "").replace(/[IL]/g, "1").replace(/O/g, "0"),
  )
  .pipe(ticketReferenceSchema);

/** Splits `reference` into two groups for reading, such as "7K2M 9QXD". */
export function formatTicketReference(reference: string): string {
  const groupLength = REFERENCE_LENGTH / 2;
  return `${reference.slice(0, groupLength)} ${reference.slice(groupLength)}`;
}
