import { readFileSync } from 'node:fs';
import { SaxesParser } from 'saxes';
import { memoryPages, validateXML } from 'xmllint-wasm';

export class UddfNode {
  readonly name: string;
  readonly attributes: Record<string, string>;
  readonly children: UddfNode[] = [];
  text = '';

  constructor(name: string, attributes: Record<string, string>) {
    this.name = name;
    this.attributes = attributes;
  }

  descendants(): UddfNode[] {
    return this.children.flatMap((child) => [child, ...child.descendants()]);
  }

  /** For a path such as `dive/tankdata`: its first name at any depth, the rest as children. */
  all(path: string): UddfNode[] {
    const [first, ...rest] = path.split('/');
    return rest.reduce(
      (nodes, name) => nodes.flatMap((node) => node.children.filter((c) => c.name === name)),
      this.descendants().filter((node) => node.name === first),
    );
  }

  one(path: string): UddfNode {
    const found = this.all(path);
    if (found.length !== 1) throw new Error(`Found ${found.length} of ${path}, not one`);
    return found[0];
  }

  texts(path: string): string[] {
    return this.all(path).map((node) => node.text);
  }

  values(path: string, attribute: string): string[] {
    return this.all(path).map((node) => node.attributes[attribute]);
  }
}

/** Gives the root. Throws unless the XML is well formed, ids are unique and every ref resolves. */
export function readUddf(text: string): UddfNode {
  const document = new UddfNode('', {});
  const open = [document];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const node = new UddfNode(name, { ...attributes });
    open[open.length - 1].children.push(node);
    open.push(node);
  });
  parser.on('text', (found) => (open[open.length - 1].text += found));
  parser.on('closetag', () => open.pop());
  parser.write(text).close();
  checkIds(document.descendants());
  return document.children[0];
}

function checkIds(nodes: UddfNode[]): void {
  const ids = new Set<string>();
  for (const { id } of nodes.map((node) => node.attributes)) {
    if (id === undefined) continue;
    if (ids.has(id) || !/^[A-Za-z][\w-]*$/.test(id)) throw new Error(`Repeated or bad id ${id}`);
    ids.add(id);
  }
  for (const { ref } of nodes.map((node) => node.attributes)) {
    if (ref !== undefined && !ids.has(ref)) throw new Error(`No id for ref ${ref}`);
  }
}

/** What the schema file named by UDDF_SCHEMA finds wrong with these files. */
export async function schemaErrors(texts: readonly string[]): Promise<string[]> {
  const path = process.env.UDDF_SCHEMA;
  if (!path) throw new Error('Set UDDF_SCHEMA to the path of uddf_3.2.3.xsd');
  const { valid, errors, rawOutput } = await validateXML({
    xml: texts.map((contents, at) => ({ fileName: `file-${at}.uddf`, contents })),
    schema: { fileName: 'uddf.xsd', contents: readFileSync(path) },
    maxMemoryPages: memoryPages.GiB,
  });
  if (valid) return [];
  const located = errors.filter((error) => error.loc).map((error) => error.rawMessage);
  return located.length > 0 ? located : [rawOutput];
}
