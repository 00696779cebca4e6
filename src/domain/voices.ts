import type { Language } from '@contract/common';

type Voice = { identifier: string; language: string; quality: string };

/** iOS lists novelty and robotic voices beside its natural ones. */
const NOVELTY_VOICE_PATTERN = /speech\.synthesis\.voice|eloquence/;

/** Android's network voices are silent in airplane mode. */
const NETWORK_VOICE_PATTERN = /network/;

const COMMON_ACCENT_PATTERN = /^en[-_](US|GB)/;

function scoreVoice({ identifier, language, quality }: Voice): number {
  if (NOVELTY_VOICE_PATTERN.test(identifier) || NETWORK_VOICE_PATTERN.test(identifier)) return -1;
  return (quality === 'Enhanced' ? 2 : 0) + (COMMON_ACCENT_PATTERN.test(language) ? 1 : 0);
}

/** Returns the identifier of the best voice for `language`, or null when there is none. */
export function chooseVoice(voices: Voice[], language: Language): string | null {
  const [bestVoice] = voices
    .filter((voice) => voice.language.split(/[-_]/)[0] === language)
    .sort((first, second) => scoreVoice(second) - scoreVoice(first));
  return bestVoice?.identifier ?? null;
}
