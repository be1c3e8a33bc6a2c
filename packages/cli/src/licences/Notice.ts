export interface Notice {
  name: string;
  /** An SPDX expression, or null for a proprietary library. */
  licence: string | null;
  /** The home page, or the terms of a proprietary library. */
  url: string;
  /** The copyright notices and licence texts. */
  text: string;
}
