import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Group, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { OtherDevice } from '@/computers/diveComputerLink';
import { phone } from '@/lib/phone';
import { shareNearbyNames } from '@/services/phoneReports';
import { app } from '@/setup';

import { useSharing } from '../reports/useSharing';
import { notFoundAdvice } from './ScanStatus';
import { WakeHelp } from './WakeHelp';

/** Always on offer: a buddy's computer in the list does not mean that the diver's is found. */
export function NotListed({ others }: { others: OtherDevice[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Group>
        <Row icon={CircleHelp} title={t('scan.notListed')} onPress={() => setIsOpen(true)} />
      </Group>
      {isOpen && (
        <Sheet title={t('scan.notListed')} onClose={() => setIsOpen(false)}>
          <Text>{notFoundAdvice()}</Text>
          <WakeHelp />
          <OtherNames others={others} />
        </Sheet>
      )}
    </>
  );
}

function OtherNames({ others }: { others: OtherDevice[] }): ReactElement {
  const { t } = useTranslation();
  const sharing = useSharing(() => shareNearbyNames(app(), phone.description, others));
  const names = [...new Set(others.map(({ name }) => name))];
  if (names.length === 0) {
    return (
      <Section title={t('scan.others')}>
        <Text tone="muted" className="px-1">
          {t('scan.noOthers')}
        </Text>
      </Section>
    );
  }
  return (
    <>
      <Group title={t('scan.others')}>
        {names.map((name) => (
          <Row key={name} tone="muted" title={name} />
        ))}
      </Group>
      <Text look="small" tone="muted" className="px-1">
        {t('scan.othersAdvice')}
      </Text>
      <Button label={t('scan.shareOthers')} kind="bordered" {...sharing} />
    </>
  );
}
