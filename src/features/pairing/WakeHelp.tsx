import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { brandsOf, FAMILIES } from '@/computers/catalog';

import { wakeAdvice } from '../faults/faultText';

const BY_BRAND = [...FAMILIES].sort((a, b) => brandsOf(a).localeCompare(brandsOf(b), 'en'));

export function WakeHelp(): ReactElement {
  const { t } = useTranslation();
  return (
    <Group title={t('scan.help')}>
      {BY_BRAND.map((family) => (
        <Row key={family.id} title={brandsOf(family)} subtitle={wakeAdvice(family.id)} />
      ))}
    </Group>
  );
}
