type EnglishPlural = { one: string; other: string };

type ArabicPlural = Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;

type EnglishMessages = { [key: string]: string | EnglishMessages };

/** The same keys as `English`, with all six Arabic forms of each plural. */
type ArabicMessages<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends EnglishPlural
      ? ArabicPlural
      : ArabicMessages<English[Key]>;
};

/** The dotted path of each message, such as `common.retry`. */
export type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

type BilingualMessages<English> = { en: English; ar: NoInfer<ArabicMessages<English>> };

/** Makes a key or plural form that one language lacks a type error. */
export function defineMessages<English extends EnglishMessages>(
  messages: BilingualMessages<English>,
): BilingualMessages<English> {
  return messages;
}
