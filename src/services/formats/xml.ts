// What XML 1.0 forbids. With the u flag a lone surrogate matches and an emoji does not.
const FORBIDDEN = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
// White space too: a parser would turn a bare CR into LF, and in an attribute any of it into spaces.
const RESERVED = /[&<>"\t\n\r]/g;
const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/** Null leaves an attribute out. */
export type Attributes = Record<string, string | null>;

/** For an element's text or an attribute's value. */
export function escaped(text: string): string {
  return text.replace(FORBIDDEN, '').replace(RESERVED, (found) => ENTITIES[found]);
}

export function startTag(name: string, attributes: Attributes): string {
  return `<${name}${attributesText(attributes)}>`;
}

export function emptyElement(name: string, attributes: Attributes): string {
  return `<${name}${attributesText(attributes)}/>`;
}

function attributesText(attributes: Attributes): string {
  let text = '';
  for (const [name, value] of Object.entries(attributes)) {
    if (value !== null) text += ` ${name}="${escaped(value)}"`;
  }
  return text;
}

/** Lines as the text of a file, `depth` elements below the root's own level. */
export function indented(depth: number, lines: string[]): string {
  const margin = '  '.repeat(depth);
  return lines.map((line) => `${margin}${line}\n`).join('');
}
