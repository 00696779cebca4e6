import type { Language } from '@contract/common';

export type StoryTables = {
  stories: {
    place_id: string;
    lang: Language;
    model: string;
    /** The hash of the text that the story was told from. */
    source_hash: string;
    paragraphs: string[];
    generated_at: Date;
  };
  /** One row for each story that a process is generating. */
  story_leases: { story_key: string; owner_id: string; expires_at: Date };
};

export type StoryRow = StoryTables['stories'];
