import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { FAMILIES } from '@/computers/catalog';

import { wakeAdvice } from '../faults/faultText';

export function WakeHelp(): ReactElement {
  const { t } = useTranslation();
  return (
    <Group title={t('scan.help')}>
      {FAMILIES.map(({ id, products }) => (
        <Row
          key={id}
          title={[...new Set(products.map(({ brand }) => brand))].join(', ')}
          subtitle={wakeAdvice(id)}
        />
      ))}
    </Group>
  );
}
