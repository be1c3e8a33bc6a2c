import type { Notice } from "./Notice";

/** A line that only underlines a heading, separates two texts or fences Markdown code. */
const RULE_LINE_PATTERN = /^[ \t]*[-=*_`]{3,}[ \t]*$/gm;
/** A blank line, or the line break before a list item or a copyright notice. */
const PARAGRAPH_BREAK_PATTERN = /\n\s*\n|\n(?=\s*(?:[-*] |\d+\. |Copyright ))/;
const NAME_COLLATOR = new Intl.Collator("en", { ignorePunctuation: true });

export interface LicenceCatalogue {
  /** In name order, ignoring punctuation. */
  libraries: (Omit<Notice, "text"> & { paragraphIndexes: number[] })[];
  paragraphs: string[];
}

/** Joins hard-wrapped lines, so that a paragraph fits any screen and equals its other copies. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(RULE_LINE_PATTERN, "")
    .split(PARAGRAPH_BREAK_PATTERN)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim().replace(/^#+ /, ""))
    .filter((paragraph) => paragraph !== "");
}

/** Merges the notices of several versions of one library, and keeps each distinct text. */
function mergeVersions(notices: Notice[]): Notice[] {
  const noticeByName = new Map<string, Notice>();
  for (const notice of notices) {
    const merged = noticeByName.get(notice.name) ?? notice;
    const text = merged.text.includes(notice.text)
      ? merged.text
      : `${merged.text}\n\n${notice.text}`;
    noticeByName.set(notice.name, { ...merged, text });
  }
  return [...noticeByName.values()];
}

/** Lists each library once, and stores each distinct paragraph once. */
export function buildLicenceCatalogue(notices: Notice[]): LicenceCatalogue {
  const indexByParagraph = new Map<string, number>();
  function internParagraph(paragraph: string): number {
    const index = indexByParagraph.get(paragraph) ?? indexByParagraph.size;
    indexByParagraph.set(paragraph, index);
    return index;
  }

  const libraries = mergeVersions(notices)
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name))
    .map(({ text, ...library }) => ({
      ...library,
      paragraphIndexes: splitParagraphs(text).map(internParagraph),
    }));
  return { libraries, paragraphs: [...indexByParagraph.keys()] };
}
