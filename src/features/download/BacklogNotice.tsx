import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { Device } from '@/models/device';
import type { Backlog } from '@/models/download';
import { loadBacklog } from '@/stores/download';

import { toastFault } from '../faults/faultText';
import { OwedNotice } from './OwedNotice';

/** For the Device screen: what earlier downloads have left undone. */
export function BacklogNotice({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation();
  const [backlog, setBacklog] = useState<Backlog | null>(null);
  // Each ending of a download reloads the library, and so gives a new `device`.
  useEffect(() => void loadBacklog(device.key).then(setBacklog, toastFault), [device]);
  if (!backlog) return null;
  return (
    <>
      {backlog.unsavedCount > 0 && (
        <Notice
          tone="warn"
          title={t('download.unsaved', { count: backlog.unsavedCount })}
          message={t('download.unsavedWhy')}
        />
      )}
      <OwedNotice backlog={backlog} />
    </>
  );
}
