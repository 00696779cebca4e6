import { removeHiddenElements } from './plainText';

export type WikiSection = {
  /** The section's heading after those of its ancestors. Empty for the lead. */
  headings: string[];
  /** The text before the next heading of any level. */
  wikitext: string;
};

/** Splits a page at its headings without parsing it. The lead comes first. */
export function splitSections(pageWikitext: string): WikiSection[] {
  const [lead, ...parts] = removeHiddenElements(pageWikitext).split(
    /^(={2,6})([^=\n].{0,200}?)={2,6}[ \t]*$/m,
  );
  const sections: WikiSection[] = [{ headings: [], wikitext: lead }];
  let ancestors: { level: number; heading: string }[] = [];
  for (let index = 0; index < parts.length; index += 3) {
    const [{ length: level }, heading, wikitext] = parts.slice(index, index + 3);
    ancestors = [
      ...ancestors.filter((ancestor) => ancestor.level < level),
      { level, heading: heading.trim() },
    ];
    sections.push({ headings: ancestors.map((ancestor) => ancestor.heading), wikitext });
  }
  return sections;
}
