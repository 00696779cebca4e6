import type { WikiProject } from '../../../server/src/importers/wiki/wikiPage';

export const DUMP_FOOTER = '</mediawiki>\n';

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function formatDumpHeader(project: WikiProject): string {
  const base = `https://en.${project}.org/wiki/Main_Page`;
  return `<mediawiki xml:lang="en"><siteinfo><base>${base}</base></siteinfo>\n`;
}

export function formatDumpPage(title: string, wikitext: string): string {
  const revision = `<revision><text>${escapeXml(wikitext)}</text></revision>`;
  return `<page><title>${escapeXml(title)}</title><ns>0</ns>${revision}</page>\n`;
}

/** Returns an XML dump that declares English. */
export function formatDump(project: WikiProject, wikitextByTitle: Record<string, string>): string {
  const pages = Object.entries(wikitextByTitle).map((entry) => formatDumpPage(...entry));
  return formatDumpHeader(project) + pages.join('') + DUMP_FOOTER;
}
