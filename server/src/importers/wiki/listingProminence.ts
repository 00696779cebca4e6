import type { ListingType } from './listingKind';
import { replaceTemplates } from './templates';
import { foldText } from '../../text/foldText';

const BASE_PROMINENCE: Record<ListingType, number> = {
  see: 340,
  do: 260,
  buy: 220,
  eat: 220,
  drink: 180,
};
const PARAMETER_BONUSES = { wikidata: 50, wikipedia: 80, image: 30 };
const MAX_CONTENT_BONUS = 110;
const CONTENT_CHARACTERS_PER_POINT = 10;
const MENTION_BONUS = 30;
const MAX_MENTION_COUNT = 3;
const ACCLAIM_BONUS = 60;
const ACCLAIM_PATTERN =
  /most (popular|famous|visited)|world heritage|world[- ](famous|renowned)|must-see|highlights? of|top attraction/i;

/** Estimates prominence from how much the listing's authors wrote and linked, and how often its page names it. */
export function calculateListingProminence(
  type: ListingType,
  parameters: Map<string, string>,
  mentionCount: number,
): number {
  const content = parameters.get('content') ?? '';
  const parameterBonus = Object.entries(PARAMETER_BONUSES).reduce(
    (total, [name, bonus]) => total + (parameters.get(name) ? bonus : 0),
    0,
  );
  const contentBonus = Math.min(
    MAX_CONTENT_BONUS,
    Math.round(content.length / CONTENT_CHARACTERS_PER_POINT),
  );
  const acclaimBonus = type === 'see' && ACCLAIM_PATTERN.test(content) ? ACCLAIM_BONUS : 0;
  const mentionBonus = MENTION_BONUS * Math.min(mentionCount, MAX_MENTION_COUNT);
  return BASE_PROMINENCE[type] + parameterBonus + contentBonus + acclaimBonus + mentionBonus;
}

/** Returns a function that counts a name in the prose and captions of a page, outside its listings. */
export function createMentionCounter(pageWikitext: string): (name: string) => number {
  const prose = foldText(replaceTemplates(pageWikitext, () => ' ')).replaceAll('-', '');
  return (name) =>
    prose.split(foldText(name).replace(/-| (temple|shrine|church)$/g, '')).length - 1;
}
