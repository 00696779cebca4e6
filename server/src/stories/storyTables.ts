export type StoryTables = Record<never, never>;
