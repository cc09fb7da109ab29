import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { PageTitle, ScrollPage } from '@/components/Page';
import { Row } from '@/components/Row';
import { build } from '@/lib/build';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage header={<BackHeader title={t('about.title')} />}>
      <PageTitle title={t('app.name')} subtitle={t('about.version', { version: build.version })} />
      <Group title={t('about.privacy')}>
        <Row title={t('about.staysTitle')} subtitle={t('about.stays')} />
        <Row title={t('about.backupTitle')} subtitle={t('about.backup')} />
      </Group>
      <Group title={t('about.credits')}>
        <Row title={t('about.creditsTitle')} subtitle={t('about.creditsText')} />
      </Group>
    </ScrollPage>
  );
}
