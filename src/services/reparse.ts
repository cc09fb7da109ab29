import { Fault } from '@/models/fault';

import type { Context } from './context';
import { parseForStore } from './decode';
import { createPacer } from './pacer';

const DIVES_PER_TRANSACTION = 20;

/**
 * Parses the stored records again, once for each new parser version. Each dive notes the version
 * that read it, so an interrupted run carries on at the next launch.
 */
export async function reparseIfDue(
  context: Pick<Context, 'store' | 'timer' | 'parserVersion'>,
  onProgress: (done: number, total: number) => void,
): Promise<void> {
  const { store, parserVersion } = context;
  if ((await store.settings.get()).appliedParserVersion >= parserVersion) return;
  const refs = await store.records.unreadBy(parserVersion);
  let isAnyWaiting = false;
  const pace = createPacer();
  for (let done = 0; done < refs.length; done += DIVES_PER_TRANSACTION) {
    onProgress(done, refs.length);
    const results = [];
    for (const ref of refs.slice(done, done + DIVES_PER_TRANSACTION)) {
      await pace();
      const record = await store.records.get(ref);
      if (!record) continue;
      const { computer } = record;
      // The next connection mends a damaged computer row, and a later launch reads its dives.
      isAnyWaiting ||= !computer;
      if (!computer) continue;
      const parsed = parseForStore({ ...record, computer }, context);
      if (!(parsed instanceof Fault)) results.push({ ref, origin: record.origin, parsed });
    }
    await store.records.apply(results);
  }
  if (!isAnyWaiting) await store.settings.set('appliedParserVersion', parserVersion);
}
