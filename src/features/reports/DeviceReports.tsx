import FileExclamation from 'lucide-react-native/icons/file-exclamation-point';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import type { Device } from '@/models/device';
import { app } from '@/setup';

import { toastFault } from '../faults/faultText';
import { useLogSharing } from '../faults/ShareLogButton';
import { useRecordSharing } from './useRecordSharing';

export function DeviceReports({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(0);
  const log = useLogSharing();
  const records = useRecordSharing({ unreadableOf: device.key }, count);
  // Each download ends by reading the devices again, so this counts anew.
  useEffect(() => {
    const counting = app().store.records.unreadableOf(device.key);
    counting.then(({ length }) => setCount(length), toastFault);
  }, [device]);

  return (
    <Group title={t('report.title')}>
      <Row
        icon={FileText}
        title={t('report.shareLog')}
        subtitle={t('report.logHint')}
        onPress={log.onPress}
      />
      {count > 0 && (
        <Row
          icon={FileExclamation}
          title={t('report.shareRecord', { count })}
          subtitle={t('report.unreadable', { count })}
          onPress={records.onPress}
        />
      )}
    </Group>
  );
}
