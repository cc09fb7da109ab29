import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileX from 'lucide-react-native/icons/file-x';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import type { DownloadSession } from '@/models/download';

import { OwedNotice } from './OwedNotice';

const OTHER_DIVES = [
  { kind: 'skipped', icon: CopyCheck, tone: 'link' },
  { kind: 'unreadable', icon: FileX, tone: 'dangerInk' },
  { kind: 'gone', icon: CircleDashed, tone: 'link' },
  { kind: 'deleted', icon: Trash, tone: 'link' },
] as const;

/** Accounts for every dive that the download met. */
export function DownloadOutcome({ session }: { session: DownloadSession }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Group>
        <Row
          icon={CircleCheck}
          tone="goodInk"
          title={t('download.saved', { count: session.newCount })}
        />
        {OTHER_DIVES.filter(({ kind }) => session[`${kind}Count`] > 0).map(({ kind, ...look }) => (
          <Row
            key={kind}
            {...look}
            title={t(`download.${kind}`, { count: session[`${kind}Count`] })}
            subtitle={t(`download.${kind}Why`)}
          />
        ))}
      </Group>
      <OwedNotice backlog={session} />
    </>
  );
}
