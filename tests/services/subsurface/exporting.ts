import { writeSubsurface } from '@/services/subsurface/writeSubsurface';

import { readUddf } from '../../support/uddf';
import { textOf, type Draft } from '../uddf/exporting';

export async function exported(...drafts: Draft[]) {
  return readUddf(await textOf(drafts, writeSubsurface));
}

/** The attributes of each element of that name. */
export async function attributes(name: string, draft: Draft) {
  return (await exported(draft)).all(name).map((node) => node.attributes);
}

/** One attribute in each sample, or '' where it is not given. */
export async function column(name: string, draft: Draft) {
  return (await attributes('sample', draft)).map((sample) => sample[name] ?? '');
}

/** Each as its values, such as "0:10 min gaschange 1". */
export async function events(draft: Draft) {
  return (await attributes('event', draft)).map((event) => Object.values(event).join(' '));
}
