import {
  MAX_DISRUPTION_BODY_LENGTH,
  MAX_DISRUPTION_TITLE_LENGTH,
  truncateText,
} from "@thonder/domain";
import { compile } from "html-to-text";

/** Control characters other than the line feed, text direction overrides and unpaired surrogates. */
const UNPRINTABLE_PATTERN = /(?!\n)[\p{Cc}\p{Bidi_Control}\p{Surrogate}\u200B\uFEFF]/gu;

const convertHtml = compile({
  wordwrap: false,
  // Most text is not HTML, and its line breaks are meant.
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: "a", options: { hideLinkHrefIfSameAsText: true, linkBrackets: ["(", ")"] } },
    { selector: "ul", options: { itemPrefix: "• " } },
    { selector: "tr", format: "block", options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...["td", "th"].map((selector) => ({
      selector,
      format: "inlineSurround",
      options: { prefix: "", suffix: " " },
    })),
    ...["img", "script", "style"].map((selector) => ({ selector, format: "skip" })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({
      selector: `h${level}`,
      options: { uppercase: false },
    })),
  ],
});

export function toPlainText(text: string): string {
  return convertHtml(truncateText(text, MAX_DISRUPTION_BODY_LENGTH))
    .replace(UNPRINTABLE_PATTERN, "")
    .replace(/[^\S\n]+/g, " ")
    .replace(/ ?\n ?/g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

interface DisruptionText {
  title: string;
  body: string;
}

/** The title becomes one line. A missing one is taken from the body; a long one continues there. */
export function cleanDisruptionText<Draft extends DisruptionText>(draft: Draft): Draft {
  const heading = toPlainText(draft.title).replace(/\n+/g, " ");
  const body = toPlainText(draft.body);
  return {
    ...draft,
    title: truncateText(heading || body.split("\n")[0], MAX_DISRUPTION_TITLE_LENGTH),
    body: heading.length > MAX_DISRUPTION_TITLE_LENGTH ? `${heading}\n\n${body}`.trim() : body,
  };
}
