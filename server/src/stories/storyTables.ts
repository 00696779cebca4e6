import type { Language } from '@contract/common';

export type StoryTables = {
  stories: {
    place_id: string;
    lang: Language;
    model: string;
    /** The text that the story was told from. */
    source_text: string;
    paragraphs: string[];
    generated_at: Date;
  };
  /** One row for each story that a process is generating. */
  story_leases: { story_key: string; owner_id: string; expires_at: Date };
  /** The valid advice and translations of `generate:content`, so that no run repeats a call. */
  stored_completions: { request_hash: string; text: string };
};

export type StoryRow = StoryTables['stories'];
