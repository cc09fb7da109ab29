import type { Family, NameMatch } from '../family';
import { openDriver } from './driver';
import { DATA } from './framing';
import { BRAND, FAMILY, MODEL } from './identify';
import { parse } from './parser';

/** Without a digit it is most likely somebody's tablet. */
function recognise(name: string): NameMatch | null {
  const match = /^(?:seac )?tablet(?=.*\d)/i.exec(name);
  return match && { label: `${BRAND} ${MODEL}`, isSupported: true, matchedLength: match[0].length };
}

export const seac: Family = {
  id: FAMILY,
  products: [{ brand: BRAND, model: MODEL, supportsClockSet: false }],
  order: 'newest-first',
  services: [DATA.service],
  ownServices: [DATA.service],
  worksAtSmallestMtu: () => false,
  recognise,
  open: openDriver,
  parse,
};
