import type { Language, Source } from '@contract/common';

export const WIKI_PROJECTS = ['wikivoyage', 'wikipedia'] as const;
export type WikiProject = (typeof WIKI_PROJECTS)[number];

export type WikiPage = {
  project: WikiProject;
  language: Language;
  title: string;
  wikitext: string;
};

const PROJECT_NAMES: Record<WikiProject, string> = {
  wikivoyage: 'Wikivoyage',
  wikipedia: 'Wikipedia',
};

export function getPageSource({ project, language, title }: WikiPage): Source {
  const path = title.replaceAll(' ', '_').split('/').map(encodeURIComponent).join('/');
  return {
    name: PROJECT_NAMES[project],
    url: `https://${language}.${project}.org/wiki/${path}`,
    licence: 'CC BY-SA 4.0',
    isModelWritten: false,
  };
}

/** Returns `title` without its qualifier: `Pantheon, Rome` and `Paris (Texas)` lose their ends. */
export function removeTitleQualifier(title: string): string {
  return title.split(/ \(|[,،] /)[0];
}
