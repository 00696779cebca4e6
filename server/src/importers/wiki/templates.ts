export type Template = {
  /** In lower case, with spaces for underscores. */
  name: string;
  /** The unnamed parameters, as wikitext. */
  values: string[];
  /** The named parameters by lower-case name, as wikitext. */
  parameters: Map<string, string>;
};

/** Returns the `[start, end)` offsets of the outermost balanced `{{…}}` in `wikitext`. */
function findTemplateRanges(wikitext: string): [number, number][] {
  const ranges: [number, number][] = [];
  const openOffsets: number[] = [];
  for (const { 0: braces, index } of wikitext.matchAll(/\{\{|\}\}/g)) {
    if (braces === '{{') {
      openOffsets.push(index);
      continue;
    }
    const start = openOffsets.pop();
    if (start === undefined) continue;
    while ((ranges.at(-1)?.[0] ?? -1) > start) ranges.pop();
    ranges.push([start, index + 2]);
  }
  return ranges;
}

/** Splits `body` at the pipes that are outside nested templates and links. */
function splitParameters(body: string): string[] {
  const parts: string[] = [];
  let depth = 0;
  let partStart = 0;
  for (const { 0: token, index } of body.matchAll(/\{\{|\}\}|\[\[|\]\]|\|/g)) {
    if (token === '{{' || token === '[[') depth++;
    else if (token !== '|') depth = Math.max(0, depth - 1);
    else if (depth === 0) {
      parts.push(body.slice(partStart, index));
      partStart = index + 1;
    }
  }
  return [...parts, body.slice(partStart)];
}

function parseTemplate(source: string): Template {
  const [name, ...parts] = splitParameters(source.slice(2, -2));
  const values: string[] = [];
  const parameters = new Map<string, string>();
  for (const part of parts) {
    const [, key, value] = /^([\p{L}\d\s_-]+)=(.*)$/su.exec(part) ?? [];
    if (key === undefined) values.push(part.trim());
    else if (Number(key) === values.length + 1) values.push(value.trim());
    else parameters.set(key.trim().toLowerCase(), value.trim());
  }
  return { name: name.replaceAll('_', ' ').trim().toLowerCase(), values, parameters };
}

/** Returns the outermost templates of `wikitext`, with their parameters unexpanded. */
export function findTemplates(wikitext: string): Template[] {
  return findTemplateRanges(wikitext).map((range) => parseTemplate(wikitext.slice(...range)));
}

/** Replaces each outermost template of `wikitext` with the result of `render`. */
export function replaceTemplates(
  wikitext: string,
  render: (template: Template, source: string) => string,
): string {
  let result = '';
  let offset = 0;
  for (const [start, end] of findTemplateRanges(wikitext)) {
    const source = wikitext.slice(start, end);
    result += wikitext.slice(offset, start) + render(parseTemplate(source), source);
    offset = end;
  }
  return result + wikitext.slice(offset);
}
