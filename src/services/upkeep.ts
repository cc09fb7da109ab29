import { toFault, type Fault } from '@/models/fault';

import type { Context } from './context';
import { reparseIfDue } from './reparse';
import { LARGEST_REWRITE_BYTES } from './store/space';

/**
 * The launch's work on the stored dives. It gives its fault rather than throw it: the old values are
 * still there to be read and exported, and the next launch carries on.
 */
export async function keepStoreUp(
  context: Pick<Context, 'store' | 'timer' | 'parserVersion'>,
  onProgress: (done: number, total: number) => void,
): Promise<Fault | null> {
  const { space } = context.store;
  try {
    await reparseIfDue(context, onProgress);
    // The one wait that the diver expects is that of an upgrade.
    if (await space.needsRewrite()) {
      onProgress(1, 1);
      await space.giveBack(LARGEST_REWRITE_BYTES);
    }
    return null;
  } catch (error) {
    return toFault(error, 'storage-failed');
  } finally {
    void space.giveBack();
  }
}
