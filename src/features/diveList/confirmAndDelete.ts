import { i18n } from '@/lib/i18n';
import type { ExportCounts } from '@/services/store/diveList';
import { confirm } from '@/stores/confirmation';
import { runAlone } from '@/stores/diveJob';
import { countExports, deleteDives } from '@/stores/library';
import { showToast } from '@/stores/toast';

import { toastFault } from '../faults/faultText';

/** Nothing is said of the exported dives: the share sheet does not tell whether a file arrived. */
function exportWarning({ neverExported, unknown }: ExportCounts, total: number): string {
  const sentence = (kind: 'neverExported' | 'maybeNotExported', count: number): string =>
    count === 0 ? '' : i18n.t(`dives.${kind}.${count === total ? 'all' : 'some'}`, { count });
  return `${sentence('neverExported', neverExported)} ${sentence('maybeNotExported', unknown)}`.trim();
}

/** Gives whether the dives were deleted. */
export async function confirmAndDelete(ids: readonly string[]): Promise<boolean> {
  const count = ids.length;
  try {
    const isConfirmed = await confirm({
      title: i18n.t('dives.deleteTitle', { count }),
      warning: exportWarning(await countExports(ids), count),
      message: i18n.t('dives.deleteMessage'),
      action: i18n.t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    if ((await runAlone({ kind: 'delete', count }, () => deleteDives(ids))) === null) return false;
    showToast({ tone: 'good', title: i18n.t('dives.deleted', { count }) });
    return true;
  } catch (error) {
    toastFault(error);
    return false;
  }
}
