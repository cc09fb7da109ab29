import { i18n } from '@/lib/i18n';
import { confirm } from '@/stores/confirmation';
import { deleteDives } from '@/stores/library';
import { showToast } from '@/stores/toast';

import { toastFault } from '../faults/faultText';

/** Gives whether the dives were deleted. */
export async function confirmAndDelete(ids: readonly string[]): Promise<boolean> {
  const count = ids.length;
  const isConfirmed = await confirm({
    title: i18n.t('dives.deleteTitle', { count }),
    message: i18n.t('dives.deleteMessage'),
    action: i18n.t('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await deleteDives(ids);
    showToast({ tone: 'good', title: i18n.t('dives.deleted', { count }) });
    return true;
  } catch (error) {
    toastFault(error);
    return false;
  }
}
