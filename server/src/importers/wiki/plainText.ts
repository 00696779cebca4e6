import { compile } from 'html-to-text';
import wtf from 'wtf_wikipedia';

import { expandTemplates, UNKNOWN_TEXT } from './templateText';

/** A paragraph as its sentences. */
export type Paragraph = string[];

/** wtf_wikipedia's time grows faster than its input, and no caller keeps more text than this. */
const MAX_PARSED_LENGTH = 12_000;

const HIDDEN_ELEMENT_PATTERN =
  /<!--.*?(?:-->|$)|<(ref|gallery|math|timeline|imagemap|mapframe|maplink)\b[^<>]*?(?:\/>|>.*?(?:<\/\1\s*>|$))/gis;
/** A file or category link. A caption may hold links of its own. */
const MEDIA_LINK_PATTERN =
  /\[\[\s*(?:file|image|category|ملف|صورة|تصنيف)\s*:(?:[^[\]]|\[\[[^[\]]*\]\]|\[[^[\]]*\])*\]\]/gi;
/** A link without a label displays as a footnote number. */
const FOOTNOTE_LINK_PATTERN = /\[(?:(?:https?:)?\/\/[^\s[\]]*|\d{1,2})\]/g;
const EXTERNAL_LINK_PATTERN = /\[(?:(?:https?:)?\/\/|mailto:)[^\s[\]]* ([^[\]]*)\]/gi;
const LIST_LINE_PATTERN = /^[*#:;].*$/gm;
/** An unknown template between sentences is a banner, a box or a footnote. */
const UNKNOWN_BETWEEN_SENTENCES_PATTERN = new RegExp(
  `(^|[.!?؟]) ?(?:${UNKNOWN_TEXT} ?)+(?= *$|['[]*\\p{Lu}|''')`,
  'gmu',
);
const MARKUP_PATTERN = new RegExp(
  `[${UNKNOWN_TEXT}{}|]|\\[\\[|\\]\\]|\\[(http|//)|''|==|__|</?[a-z]+[^<>]*>`,
);
const PAGE_REFERENCE_PATTERN =
  /^\((see )?(above|below)\)$|\bsee (above|below)[.)]|\b(listed|described|mentioned) (above|below)|\b(see|in) (the|this|our) .{0,40}\b(section|articles?)\b(?! of)/i;

const convertHtmlToText = compile({ wordwrap: false, limits: { maxDepth: 50 } });

/** Removes comments, footnotes and galleries. */
export function removeHiddenElements(wikitext: string): string {
  return wikitext.replace(HIDDEN_ELEMENT_PATTERN, '');
}

/** False for text with a gap or leftover markup, or that points elsewhere on its page. */
function isSelfContained(text: string): boolean {
  const hasStrayBracket = text.includes('[') !== text.includes(']');
  return (
    /[\p{L}\p{N}\p{Sc}]/u.test(text) &&
    !hasStrayBracket &&
    !MARKUP_PATTERN.test(text) &&
    !PAGE_REFERENCE_PATTERN.test(text)
  );
}

function cleanSentence(sentence: string): string {
  return (/[&<]/.test(sentence) ? convertHtmlToText(sentence) : sentence)
    .replace(/\s+/g, ' ')
    .replace(/ ?\([^()]*\)/g, (remark) => (isSelfContained(remark.trim()) ? remark : ''))
    .replace(/\([ ,;،]+/g, '(')
    .replace(/[ ,;،]{1,4}\)/g, ')')
    .replace(/ ([,;،.])(?= |$)/g, '$1')
    .trim();
}

/** Returns the prose of `wikitext`, without lists, tables and sentences that would have a gap. */
export function convertToParagraphs(wikitext: string): Paragraph[] {
  const prose = expandTemplates(removeHiddenElements(wikitext))
    .slice(0, MAX_PARSED_LENGTH)
    .replace(MEDIA_LINK_PATTERN, '')
    .replace(FOOTNOTE_LINK_PATTERN, '')
    .replace(EXTERNAL_LINK_PATTERN, '$1')
    .replace(
      UNKNOWN_BETWEEN_SENTENCES_PATTERN,
      (_match, punctuation) => punctuation && `${punctuation} `,
    )
    .replace(LIST_LINE_PATTERN, '\n');
  if (!prose.trim()) return [];
  return wtf(prose)
    .paragraphs()
    .map((paragraph) =>
      paragraph
        .sentences()
        .map((sentence) => cleanSentence(sentence.text()))
        // A sentence that ends with a colon introduces a list, which was removed.
        .filter((sentence) => isSelfContained(sentence) && !sentence.endsWith(':')),
    )
    .filter((sentences) => sentences.length > 0);
}

/** Returns a short value, such as a name or a price, as one line. */
export function convertToPlainText(wikitext = ''): string | undefined {
  const isPlain = /^[\p{L}\p{N}\p{Sc}][\p{L}\p{N}\p{Sc} .,:;/+–-]*$/u.test(wikitext);
  if (isPlain) return cleanSentence(wikitext);
  return convertToParagraphs(wikitext).flat().join(' ') || undefined;
}

/** Returns the leading sentences that fit in `maxLength`, at least one, joined per paragraph. */
export function truncateParagraphs(paragraphs: Paragraph[], maxLength: number): string[] {
  let length = 0;
  return paragraphs
    .map((sentences) =>
      sentences
        .filter((sentence) => {
          const isFirst = length === 0;
          length += sentence.length + 1;
          return isFirst || length <= maxLength;
        })
        .join(' '),
    )
    .filter(Boolean);
}
