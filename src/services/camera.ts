export type Camera = Record<never, never>;

export const expoCamera: Camera = {};
