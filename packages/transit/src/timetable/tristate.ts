const TRISTATE_VALUES = [null, true, false] as const;

/** Returns the byte that stores a yes, no or unknown value; the codes are those of GTFS. */
export function encodeTristate(value: boolean | null): number {
  return TRISTATE_VALUES.indexOf(value);
}

export function decodeTristate(code: number): boolean | null {
  return TRISTATE_VALUES[code] ?? null;
}
