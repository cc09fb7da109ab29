// What XML 1.0 forbids. With the u flag a lone surrogate matches and an emoji does not.
const FORBIDDEN = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
// Line ends too: a parser would turn a bare CR into LF, and a waypoint stays on one line.
const RESERVED = /[&<>"\n\r]/g;
const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/** An element that holds text, or nothing where the text is unknown. */
export function element(name: string, value: string | null): string {
  if (value === null) return '';
  const text = value.replace(FORBIDDEN, '').replace(RESERVED, (found) => ENTITIES[found]);
  return `<${name}>${text}</${name}>`;
}

export function link(id: string): string {
  return `<link ref="${id}"/>`;
}

/** The lines of a container, its children indented. UDDF admits no empty one, so that gives none. */
export function container(name: string, children: string[], id?: string): string[] {
  const lines = children.filter(Boolean).map((line) => `  ${line}`);
  if (lines.length === 0) return [];
  return [id ? `<${name} id="${id}">` : `<${name}>`, ...lines, `</${name}>`];
}

/** Lines as the text of a file, `depth` elements below the root's own level. */
export function indented(depth: number, lines: string[]): string {
  const margin = '  '.repeat(depth);
  return lines.map((line) => `${margin}${line}\n`).join('');
}
