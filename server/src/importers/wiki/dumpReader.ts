import { createReadStream } from 'node:fs';
import { PassThrough, pipeline, type Readable } from 'node:stream';

import { SaxesParser } from 'saxes';
import createBzip2Decoder from 'unbzip2-stream';

import { languageSchema } from '@contract/common';

import { WIKI_PROJECTS, type WikiPage, type WikiProject } from './wikiPage';
import { hasArabicLetter } from '../../text/localizedText';

/** MediaWiki limits a page to 2 MB, which XML escaping can multiply. */
const MAX_ELEMENT_LENGTH = 16_000_000;

function openDump(filePath: string): Readable {
  if (!/\.bz2$/i.test(filePath)) return createReadStream(filePath, 'utf8');
  const output = new PassThrough({ encoding: 'utf8' });
  // The decoder's own error for a truncated file is a TypeError.
  const decoder = createBzip2Decoder().once('error', (cause) =>
    output.destroy(new Error('the bzip2 data is truncated or corrupt', { cause })),
  );
  // `pipeline` destroys `output` with any error, so the reader of `output` receives it.
  return pipeline(createReadStream(filePath), decoder, output, () => {});
}

/** `fields` holds the text of the latest element of each name. */
function readProject(fields: Map<string, string>): WikiProject {
  const site = `${fields.get('base')} ${fields.get('sitename')}`.toLowerCase();
  const project = WIKI_PROJECTS.find((candidate) => site.includes(candidate));
  if (!project) throw new Error('<siteinfo> must name Wikivoyage or Wikipedia');
  return project;
}

/** The script of the title overrides `declaredLanguage`, which some Arabic dumps get wrong. */
function createPage(fields: Map<string, string>, declaredLanguage: string): WikiPage {
  const { data: language } = languageSchema.safeParse(declaredLanguage);
  if (!language) throw new Error(`xml:lang must be en or ar, received ${declaredLanguage}`);
  const title = fields.get('title') ?? '';
  return {
    project: readProject(fields),
    language: hasArabicLetter(title) ? 'ar' : language,
    title,
    wikitext: fields.get('text') ?? '',
  };
}

function createDumpParser(onPage: (page: WikiPage) => void): SaxesParser {
  const parser = new SaxesParser();
  const fields = new Map<string, string>();
  let declaredLanguage = '';
  let elementText = '';

  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'mediawiki') declaredLanguage = attributes['xml:lang'] ?? 'en';
    if (!declaredLanguage) throw new Error(`root element must be <mediawiki>, received <${name}>`);
    if (name === 'page') ['title', 'ns', 'redirect', 'text'].forEach((key) => fields.delete(key));
    elementText = '';
  });
  parser.on('text', (text) => (elementText += text));
  parser.on('cdata', (text) => (elementText += text));
  parser.on('closetag', ({ name }) => {
    fields.set(name, elementText);
    const isArticle =
      name === 'page' && (fields.get('ns') ?? '0') === '0' && !fields.has('redirect');
    if (isArticle) onPage(createPage(fields, declaredLanguage));
  });
  return parser;
}

/** Streams the articles of a MediaWiki XML dump, without redirects and other namespaces. */
export async function* readDumpPages(filePath: string): AsyncGenerator<WikiPage> {
  const pages: WikiPage[] = [];
  const parser = createDumpParser((page) => pages.push(page));
  let elementLength = 0;
  try {
    for await (const chunk of openDump(filePath) as AsyncIterable<string>) {
      elementLength = chunk.includes('<') ? 0 : elementLength + chunk.length;
      if (elementLength > MAX_ELEMENT_LENGTH) {
        throw new Error(`an element is longer than ${MAX_ELEMENT_LENGTH} characters`);
      }
      parser.write(chunk);
      yield* pages.splice(0);
    }
    parser.close();
  } catch (cause) {
    throw new Error(`${filePath}: not a valid wiki dump: ${(cause as Error).message}`, { cause });
  }
}
