import { escaped } from '../formats/xml';

/** An element that holds text, or nothing where the text is unknown. */
export function element(name: string, value: string | null): string {
  return value === null ? '' : `<${name}>${escaped(value)}</${name}>`;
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
